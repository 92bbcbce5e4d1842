// Each field sets its keypad, and the `autoComplete` hint by which password managers recognise it.

import type { FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps, type PresetFieldProps } from "@/forms/FormField";
import { fixedServerAddress, useTypedServer } from "@/platform/serverAddress";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

export const knownServerAddress = () => fixedServerAddress ?? useTypedServer.getState().address;

export function ServerField<Typed extends { server: string }, Parsed>(props: PresetFieldProps<Typed, Parsed>) {
  const { t } = useTranslation();
  if (fixedServerAddress) return null;
  return (
    <FormField
      {...verbatim}
      name={"server" as Path<Typed>}
      label={t("accounts.server")}
      hint={t("accounts.serverHint")}
      placeholder="talk.example.com"
      inputMode="url"
      enterKeyHint="next"
      onChangeText={(address) => useTypedServer.setState({ address })}
      {...props}
    />
  );
}

export function DisplayNameField<Typed extends { displayName: string }, Parsed>(
  props: PresetFieldProps<Typed, Parsed>,
) {
  const { t } = useTranslation();
  return (
    <FormField
      name={"displayName" as Path<Typed>}
      label={t("accounts.displayName")}
      hint={t("accounts.displayNameHint")}
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField<Typed extends { email: string }, Parsed>(props: PresetFieldProps<Typed, Parsed>) {
  const { t } = useTranslation();
  return (
    <FormField
      {...verbatim}
      name={"email" as Path<Typed>}
      label={t("accounts.email")}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

interface PasswordFieldProps<Typed extends FieldValues, Parsed> extends FormFieldProps<Typed, Parsed> {
  /** A password manager offers to make a new password, and to fill in any other. */
  isNew?: boolean;
}

export function PasswordField<Typed extends FieldValues, Parsed>({
  isNew,
  ...props
}: PasswordFieldProps<Typed, Parsed>) {
  return (
    <FormField {...verbatim} secureTextEntry autoComplete={isNew ? "new-password" : "current-password"} {...props} />
  );
}
