import { StackActions, useNavigation } from "@react-navigation/native";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";
import { useUser } from "@/client";
import { Button, EmptyState, Screen } from "@/ui";
import { VerifyButtons } from "./VerifyButtons";

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const continueToApp = () => navigation.dispatch(StackActions.popTo("Tabs"));

  return (
    <Screen title={t("accounts.verifyTitle")}>
      <EmptyState
        icon={MailCheck}
        title={t("accounts.checkInbox")}
        message={t("accounts.linkSentTo", { email: user.email })}
      >
        <VerifyButtons onVerified={continueToApp} />
        <Button label={t("accounts.later")} variant="link" onPress={continueToApp} />
      </EmptyState>
    </Screen>
  );
}
