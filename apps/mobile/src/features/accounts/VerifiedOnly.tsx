import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "@/client";
import { EmptyState } from "@/ui";
import { VerifyButtons } from "./VerifyButtons";

/** Hides its children until the email address is verified, and offers to send the email again. */
export function VerifiedOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const user = useUser();
  if (user.emailVerified) return children;
  return (
    <EmptyState
      icon={MailCheck}
      title={t("accounts.verifyFirst")}
      message={t("accounts.verifyToContinue", { email: user.email })}
    >
      <VerifyButtons />
    </EmptyState>
  );
}
