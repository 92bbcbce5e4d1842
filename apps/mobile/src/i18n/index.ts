import { getLocales } from "expo-localization";
import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@pushtalk/protocol";
import { strings } from "./strings";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof strings]: (typeof strings)[Feature]["en"] } };
    strictKeyChecks: true;
  }
}

export type StringKey = ParseKeys;

export function deviceLanguage(): Language {
  // Older Android versions call Indonesian "in".
  return ["id", "in"].includes(getLocales()[0].languageCode ?? "") ? "id" : "en";
}

function wordsIn(language: Language) {
  return { translation: Object.fromEntries(Object.entries(strings).map(([name, both]) => [name, both[language]])) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: "en",
  resources: { en: wordsIn("en"), id: wordsIn("id") },
  initAsync: false,
  // Values are drawn as text, never as HTML, and are never searched for placeholders of their own.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
