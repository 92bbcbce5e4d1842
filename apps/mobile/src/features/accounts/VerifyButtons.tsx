import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { useNow } from "@/platform/useNow";
import { Button, Notice, showToast } from "@/ui";

export function VerifyButtons({ onVerified }: { onVerified?: () => void }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const canResendAt = useStore(profile.store, (state) => state.canResendAt);
  const [stillUnverified, setStillUnverified] = useState(false);

  const check = useAction(async () => {
    setStillUnverified(false);
    const { emailVerified } = await profile.reload();
    if (emailVerified) onVerified?.();
    else setStillUnverified(true);
  });

  return (
    <>
      {stillUnverified && <Notice tone="error" message={t("accounts.notVerifiedYet")} />}
      {!!check.error && <Notice tone="error" message={check.error} />}
      <Button label={t("accounts.verified")} busy={check.busy} onPress={check.run} />
      <ResendButton key={canResendAt} />
    </>
  );
}

function ResendButton() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const waitSec = Math.ceil(useNow(profile.resendWaitMs, 1000) / 1000);
  const resend = useAction(async () => {
    await profile.resendVerification();
    showToast(t("accounts.resent"));
  });

  return (
    <>
      <Button
        label={waitSec > 0 ? t("accounts.resendIn", { count: waitSec }) : t("accounts.resend")}
        variant="outline"
        disabled={waitSec > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
      {!!resend.error && <Notice tone="error" message={resend.error} />}
    </>
  );
}
