import { useTranslation } from "react-i18next";
import { useSignedIn } from "@/client";
import { UnsentAtLogout } from "@/features/unsent/UnsentAtLogout";
import { useAction } from "@/forms/useAction";
import { ConfirmSheet } from "@/ui";

export function LogOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const auth = useSignedIn();
  const { run, busy, error } = useAction(() => auth.logOut());
  return (
    <ConfirmSheet
      visible
      destructive
      title={t("accounts.logOutQuestion")}
      message={t("accounts.logOutWarning")}
      confirmLabel={t("accounts.logOut")}
      busy={busy}
      error={error}
      onConfirm={run}
      onClose={onClose}
    >
      <UnsentAtLogout />
    </ConfirmSheet>
  );
}
