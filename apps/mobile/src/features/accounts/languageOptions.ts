import type { Language } from "@pushtalk/protocol";

/** Each in its own language, so that it can be found from the other. */
export const languageOptions: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "id", label: "Bahasa Indonesia" },
];
