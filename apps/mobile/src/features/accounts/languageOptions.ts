import type { Language } from "@pushtalk/protocol";

/** Each language is named in its own words, so that someone who cannot read the other can find it. */
export const languageOptions: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "id", label: "Bahasa Indonesia" },
];
