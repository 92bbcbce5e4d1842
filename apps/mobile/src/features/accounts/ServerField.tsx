import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/forms/FormField";
import { fixedServerAddress, useTypedServer } from "@/platform/serverAddress";
import { fieldKinds } from "./fieldKinds";

export const knownServerAddress = () => fixedServerAddress ?? useTypedServer.getState().address;

interface ServerFieldProps<Typed extends { server: string }, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  onNext: () => void;
}

export function ServerField<Typed extends { server: string }, Parsed>({
  control,
  onNext,
}: ServerFieldProps<Typed, Parsed>) {
  const { t } = useTranslation();
  if (fixedServerAddress) return null;
  return (
    <FormField
      {...fieldKinds.server}
      control={control}
      name={"server" as Path<Typed>}
      label={t("accounts.server")}
      hint={t("accounts.serverHint")}
      placeholder="talk.example.com"
      enterKeyHint="next"
      onChangeText={(address) => useTypedServer.setState({ address })}
      onSubmitEditing={onNext}
    />
  );
}
