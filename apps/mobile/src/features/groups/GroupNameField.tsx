import type { Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type PresetFieldProps } from "@/forms/FormField";

export function GroupNameField<Typed extends { name: string }, Parsed>(props: PresetFieldProps<Typed, Parsed>) {
  const { t } = useTranslation();
  return (
    <FormField
      name={"name" as Path<Typed>}
      label={t("groups.name")}
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
