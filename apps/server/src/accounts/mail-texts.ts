import type { Language } from "@pushtalk/protocol";
import type { LinkPurpose } from "./tables";

const TEXTS: Record<Language, Record<LinkPurpose, { subject: string; lead: string; close: string }>> = {
  en: {
    verify: {
      subject: "Verify your email for Push Talk",
      lead: "Open this link to verify your email address:",
      close: "It works for 7 days. If you did not register with Push Talk, ignore this mail.",
    },
    reset: {
      subject: "Reset your Push Talk password",
      lead: "Open this link to choose a new password:",
      close:
        "It works once, within an hour. If you did not ask for it, ignore this mail: your password stays as it is.",
    },
  },
  id: {
    verify: {
      subject: "Verifikasi email Anda untuk Push Talk",
      lead: "Buka tautan ini untuk memverifikasi alamat email Anda:",
      close: "Tautan berlaku 7 hari. Jika Anda tidak mendaftar di Push Talk, abaikan email ini.",
    },
    reset: {
      subject: "Atur ulang kata sandi Push Talk Anda",
      lead: "Buka tautan ini untuk membuat kata sandi baru:",
      close:
        "Tautan hanya bisa dipakai sekali dalam satu jam. Jika Anda tidak memintanya, abaikan email ini. Kata sandi Anda tidak berubah.",
    },
  },
};

/** The mail leaves out the user's name, or anyone could send their own text to any address by registering it. */
export function mailTextOf(language: Language, purpose: LinkPurpose, link: string) {
  const { subject, lead, close } = TEXTS[language][purpose];
  return { subject, text: `${lead}\n\n${link}\n\n${close}\n` };
}
