import type { Language } from "@pushtalk/protocol";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceLanguage, i18n } from ".";

/** The language last used on this device. A profile's language replaces it at login. */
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
  // Screen readers pick their voice by it.
  if (Platform.OS === "web") document.documentElement.lang = language;
});
