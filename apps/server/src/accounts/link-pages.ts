import type { Language } from "@pushtalk/protocol";
import { html } from "hono/html";
import { page } from "../foundation/http/page";
import type { UserRow } from "./tables";

const en = {
  open: "Open Push Talk",
  verifiedTitle: "Your email is verified",
  verifiedText: "Go back to Push Talk and tap “I’ve verified”.",
  resetTitle: "Choose a new password",
  password: "New password",
  repeated: "Confirm password",
  weak: "Use 8 to 256 characters, with a letter and a digit.",
  different: "The two passwords differ.",
  save: "Save password",
  changedTitle: "Your password is changed",
  changedText: "Every device has been logged out. Log in with the new password.",
  deadTitle: "This link no longer works",
  deadText: "It has expired, has been used, or was not copied whole. Ask for a new one in Push Talk.",
};

const WORDS: Record<Language, typeof en> = {
  en,
  id: {
    open: "Buka Push Talk",
    verifiedTitle: "Email Anda sudah terverifikasi",
    verifiedText: "Kembali ke Push Talk, lalu ketuk “Saya sudah verifikasi”.",
    resetTitle: "Buat kata sandi baru",
    password: "Kata sandi baru",
    repeated: "Konfirmasi kata sandi",
    weak: "Gunakan 8 sampai 256 karakter, dengan huruf dan angka.",
    different: "Kedua kata sandi tidak sama.",
    save: "Simpan kata sandi",
    changedTitle: "Kata sandi Anda sudah diganti",
    changedText: "Semua perangkat sudah dikeluarkan. Masuk dengan kata sandi baru.",
    deadTitle: "Tautan ini tidak berlaku lagi",
    deadText: "Tautan sudah kedaluwarsa, sudah dipakai, atau tidak tersalin utuh. Minta tautan baru di Push Talk.",
  },
};

export function noticePage(language: Language, notice: "verified" | "changed" | "dead") {
  const words = WORDS[language];
  const content = html`<p>${words[`${notice}Text`]}</p>
    <a href="/">${words.open}</a>`;
  return page(language, words[`${notice}Title`], content);
}

export const RESET_FORM_PATH = "/auth/password/reset-form";

export function resetPage(
  { language, email }: UserRow,
  token: string,
  typed?: { password: string; problem: "weak" | "different" },
) {
  const words = WORDS[language];
  const alertFor = (problem: "weak" | "different") =>
    typed?.problem === problem && html`<p role="alert">${words[problem]}</p>`;
  const form = html`<form method="post" action="${RESET_FORM_PATH}">
    <input type="hidden" name="token" value="${token}" />
    <label for="email">Email</label>
    <input id="email" autocomplete="username" value="${email}" readonly />
    <label for="password">${words.password}</label>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="new-password"
      value="${typed?.password}"
      required
    />
    ${alertFor("weak")}
    <label for="repeated">${words.repeated}</label>
    <input id="repeated" name="repeated" type="password" autocomplete="new-password" required />
    ${alertFor("different")}
    <button>${words.save}</button>
  </form>`;
  return page(language, words.resetTitle, form);
}
