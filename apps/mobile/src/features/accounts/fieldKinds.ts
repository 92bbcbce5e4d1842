import type { TextFieldProps } from "@/ui";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keypad of each kind of field, and the hints that password managers look for. */
export const fieldKinds = {
  server: { ...verbatim, inputMode: "url" },
  name: { autoCapitalize: "words", autoComplete: "name" },
  email: { ...verbatim, inputMode: "email", autoComplete: "username" },
  password: { ...verbatim, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: "new-password" },
} satisfies Record<string, Partial<TextFieldProps>>;
