import type { Language } from "@pushtalk/protocol";
import { html } from "hono/html";
import { page } from "../http/page";

const en = {
  open: "Open Push Talk",
  verifiedTitle: "Your email is verified",
  verifiedText: "Go back to Push Talk and tap “I’ve verified”.",
  deadTitle: "This link no longer works",
  deadText: "It has expired, has been used, or was not copied whole. Ask for a new one in Push Talk.",
};

const WORDS: Record<Language, typeof en> = {
  en,
  id: {
    open: "Buka Push Talk",
    verifiedTitle: "Email Anda sudah terverifikasi",
    verifiedText: "Kembali ke Push Talk, lalu ketuk “Saya sudah verifikasi”.",
    deadTitle: "Tautan ini tidak berlaku lagi",
    deadText: "Tautan sudah kedaluwarsa, sudah dipakai, atau tidak tersalin utuh. Minta tautan baru di Push Talk.",
  },
};

export function noticePage(language: Language, notice: "verified" | "dead") {
  const words = WORDS[language];
  const content = html`<p>${words[`${notice}Text`]}</p>
    <a href="/">${words.open}</a>`;
  return page(language, words[`${notice}Title`], content);
}
