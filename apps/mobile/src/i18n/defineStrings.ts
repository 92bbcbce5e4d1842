type WithoutPlural<Key> = Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key;

/**
 * Defines one feature's strings in both languages. English writes a plural as `key_one` and `key_other`, while
 * Indonesian has one form, under the bare `key`. A missing or unknown key fails the type check.
 */
export function defineStrings<const English extends Record<string, string>>(strings: {
  en: English;
  id: NoInfer<Record<WithoutPlural<keyof English>, string>>;
}) {
  return strings;
}
