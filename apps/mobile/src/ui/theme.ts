import AsyncStorage from "@react-native-async-storage/async-storage";
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { palettes, type Colors } from "./tokens";

export const themeChoices = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof themeChoices)[number];

/** The choice belongs to the device, not the account, so it outlives a logout. */
export const useThemeChoice = create(
  persist((): { choice: ThemeChoice } => ({ choice: "system" }), {
    name: "pushtalk.theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseTheme(choice: ThemeChoice) {
  useThemeChoice.setState({ choice });
}

export function useScheme(): keyof typeof palettes {
  const { choice } = useThemeChoice();
  const system = useColorScheme();
  if (choice !== "system") return choice;
  return system === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a component's styles once for each theme, and returns the hook that picks the current set. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const byScheme = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return byScheme[useScheme()];
  };
}
