import { registrationSchema } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useClient } from "@/client";
import { Form } from "@/forms/Form";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { useLanguage } from "@/i18n/language";
import { serverAddressSchema } from "@/platform/serverAddress";
import { Button, FormScreen, Notice } from "@/ui";
import { DisplayNameField, EmailField, knownServerAddress, PasswordField, ServerField } from "./AccountFields";
import { LanguageToggle } from "./LanguageToggle";

const schema = registrationSchema
  .omit({ language: true })
  .extend({ server: serverAddressSchema, confirmation: z.string().normalize("NFC") })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ["confirmation"],
    error: "passwords_differ",
  });

export function RegisterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { language } = useLanguage();
  const { control, focus, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { server: knownServerAddress(), displayName: "", email: "", password: "", confirmation: "" },
    onSubmit: ({ server, displayName, email, password }) =>
      client.register(server, { displayName, email, password, language }),
    refusals: { email_taken: { text: "errors.email_taken", field: "email" } },
  });

  return (
    <FormScreen title={t("accounts.register")} onBack={navigation.goBack} actions={<LanguageToggle />}>
      <Form>
        <ServerField control={control} onSubmitEditing={() => focus("displayName")} />
        <DisplayNameField control={control} enterKeyHint="next" onSubmitEditing={() => focus("email")} />
        <EmailField control={control} enterKeyHint="next" onSubmitEditing={() => focus("password")} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t("accounts.password")}
          hint={t("accounts.passwordHint")}
          enterKeyHint="next"
          onSubmitEditing={() => focus("confirmation")}
        />
        <PasswordField
          isNew
          control={control}
          name="confirmation"
          label={t("accounts.confirmPassword")}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Form>
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("accounts.register")} busy={busy} onPress={submit} />
    </FormScreen>
  );
}
