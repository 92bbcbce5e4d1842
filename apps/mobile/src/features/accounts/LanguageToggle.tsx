import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { chooseLanguage } from "@/i18n/language";
import { opacity, radius, size, space, Text, themedStyles } from "@/ui";
import { languageOptions } from "./languageOptions";

/** Switches between English and Indonesian in the header of the screens before login. */
export function LanguageToggle() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("accounts.language")} style={styles.toggle}>
      {languageOptions.map(({ value, label }) => {
        const chosen = value === i18n.language;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => chooseLanguage(value)}
            style={({ pressed }) => [styles.option, pressed && { opacity: opacity.pressed }]}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="status" color={chosen ? "header" : "onHeaderMuted"}>
                {value.toUpperCase()}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: { flexDirection: "row", marginRight: space.sm },
  option: { minWidth: size.touch, minHeight: size.touch, alignItems: "center", justifyContent: "center" },
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.round },
  chosen: { backgroundColor: colors.onFill },
}));
