import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "./theme";
import { space } from "./tokens";

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors().muted} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
