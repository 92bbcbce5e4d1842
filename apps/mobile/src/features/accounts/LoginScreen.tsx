import { credentialsSchema } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { useClient, useAuth } from "@/client";
import { Form } from "@/forms/Form";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { serverAddressSchema } from "@/platform/serverAddress";
import { Button, FormScreen, Notice, space, Text } from "@/ui";
import { EmailField, knownServerAddress, PasswordField, ServerField } from "./AccountFields";
import { LanguageToggle } from "./LanguageToggle";

const schema = credentialsSchema.extend({ server: serverAddressSchema });

export function LoginScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const auth = useAuth();
  const { control, focus, typed, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { server: knownServerAddress(), email: "", password: "" },
    onSubmit: ({ server, ...credentials }) => client.logIn(server, credentials),
    refusals: { unauthorized: { text: "accounts.wrongLogin" } },
  });

  return (
    <FormScreen title={t("accounts.logIn")} actions={<LanguageToggle />}>
      <View style={styles.brand}>
        <Image aria-hidden source={require("../../../assets/favicon.png")} style={styles.logo} />
        <Text variant="display">{t("common.appName")}</Text>
        <Text color="muted" centered>
          {t("accounts.tagline")}
        </Text>
      </View>
      {auth.phase === "signedOut" && auth.revoked && (
        <Notice
          tone="warning"
          message={[t("errors.unauthorized"), ...(auth.hasUnsent ? [t("unsent.keptForNextLogin")] : [])].join(" ")}
        />
      )}
      <Form>
        <ServerField control={control} onSubmitEditing={() => focus("email")} />
        <EmailField control={control} enterKeyHint="next" onSubmitEditing={() => focus("password")} />
        <PasswordField
          control={control}
          name="password"
          label={t("accounts.password")}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Form>
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("accounts.logIn")} busy={busy} onPress={submit} />
      <View style={styles.newcomer}>
        <Button
          label={t("accounts.forgotPassword")}
          variant="link"
          onPress={() => navigation.navigate("ForgotPassword", { email: typed("email") })}
        />
        <Text variant="detail" color="muted" centered>
          {t("accounts.newHere")}
        </Text>
        <Button label={t("accounts.register")} variant="outline" onPress={() => navigation.navigate("Register")} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: space.xs },
  logo: { width: 56, height: 56, marginBottom: space.sm },
  newcomer: { gap: space.sm, marginTop: -space.md },
});
