import { useController, type Control, type FieldError, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { StringKey } from "@/i18n";
import { TextField, type TextFieldProps } from "@/ui";

export interface FormFieldProps<Typed extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** A field that always has the same name and label takes the rest of the props. */
export type PresetFieldProps<Typed extends FieldValues, Parsed> = Omit<FormFieldProps<Typed, Parsed>, "name" | "label">;

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Typed, Parsed>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={error && t([keyOf(error), "errors.invalid"])}
      submitBehavior="submit"
      {...props}
    />
  );
}

/** A refusal's message is already a full string key, while a schema's message is only the name of a problem. */
function keyOf({ type, message }: FieldError) {
  return (type === "refusal" ? message : `problems.${message}`) as StringKey;
}
