import type { Language } from "@pushtalk/protocol";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceLanguage, i18n } from ".";

/** Holds the language last used on this device. The profile's language replaces it at login. */
export const useLanguage = create(
  persist(() => ({ language: deviceLanguage() }), {
    name: "pushtalk.language",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseLanguage(language: Language) {
  useLanguage.setState({ language });
}

useLanguage.subscribe(({ language }) => {
  void i18n.changeLanguage(language);
  // Screen readers choose their voice by the page's language.
  if (Platform.OS === "web") document.documentElement.lang = language;
});
