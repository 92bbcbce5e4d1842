import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useSignedIn } from "@/client";
import { useAction } from "@/forms/useAction";
import { ConfirmSheet, Notice } from "@/ui";

export function LogOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const session = useSignedIn();
  const unsentCount = useStore(session.account.chat.outbox.store, ({ entries }) => entries.length);
  const { run, busy, error } = useAction(() => session.logOut());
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
      {unsentCount > 0 && <Notice tone="warning" message={t("accounts.unsentLost", { count: unsentCount })} />}
    </ConfirmSheet>
  );
}
