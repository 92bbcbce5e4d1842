import { zodResolver } from "@hookform/resolvers/zod";
import type { ErrorDetail } from "@pushtalk/protocol";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { StringKey } from "@/i18n";
import { failureOf } from "@/i18n/useErrorText";
import { useAction } from "./useAction";

interface FormOptions<Typed extends FieldValues, Parsed> {
  schema: z.ZodType<Parsed, Typed>;
  defaults: DefaultValues<Typed>;
  onSubmit: (values: Parsed) => Promise<unknown>;
  /** Gives this form's own text for a refusal, and the field to show it beside. */
  refusals?: Partial<Record<ErrorDetail["code"], { text: StringKey; field?: Path<Typed> }>>;
}

/** Checks a form with the same schema as the server. What was typed is kept, whatever goes wrong. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(options: FormOptions<Typed, Parsed>) {
  const { schema, defaults, onSubmit, refusals } = options;
  const { t } = useTranslation();
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues: defaults });

  const action = useAction(async (values: Parsed) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const refusal = refusals?.[failureOf(error).code];
      if (!refusal?.field) throw error;
      form.setError(refusal.field, { type: "refusal", message: refusal.text }, { shouldFocus: true });
    }
  });
  const customText = action.failure && refusals?.[action.failure.code]?.text;

  return {
    control: form.control,
    focus: form.setFocus,
    typed: form.getValues,
    submit: () => {
      if (!action.busy) void form.handleSubmit((values) => action.run(values))();
    },
    busy: action.busy,
    /** This is the text of a failure that belongs to no single field. */
    error: customText ? t(customText) : action.error,
  };
}
