import { credentialsSchema } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/client";
import { Form } from "@/forms/Form";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { serverAddressSchema } from "@/platform/serverAddress";
import { Button, EmptyState, FormScreen, Notice, Text } from "@/ui";
import { EmailField, knownServerAddress, ServerField } from "./AccountFields";
import { LanguageToggle } from "./LanguageToggle";

const schema = credentialsSchema.pick({ email: true }).extend({ server: serverAddressSchema });

export function ForgotPasswordScreen({ route }: { route: { params: { email: string } } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const [askedFor, setAskedFor] = useState<string>();
  const { control, focus, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { server: knownServerAddress(), email: route.params.email },
    onSubmit: async ({ server, email }) => {
      await client.requestPasswordReset(server, email);
      setAskedFor(email);
    },
  });

  return (
    <FormScreen title={t("accounts.resetTitle")} onBack={navigation.goBack} actions={<LanguageToggle />}>
      {askedFor ? (
        <EmptyState
          icon={MailCheck}
          title={t("accounts.checkInbox")}
          message={t("accounts.resetAsked", { email: askedFor })}
        >
          <Button label={t("accounts.backToLogin")} onPress={navigation.goBack} />
          <Button label={t("accounts.otherEmail")} variant="link" onPress={() => setAskedFor(undefined)} />
        </EmptyState>
      ) : (
        <>
          <Text color="secondary">{t("accounts.resetHint")}</Text>
          <Form>
            <ServerField control={control} onSubmitEditing={() => focus("email")} />
            <EmailField control={control} enterKeyHint="send" onSubmitEditing={submit} />
          </Form>
          {!!error && <Notice tone="error" message={error} />}
          <Button label={t("accounts.sendResetLink")} busy={busy} onPress={submit} />
        </>
      )}
    </FormScreen>
  );
}
