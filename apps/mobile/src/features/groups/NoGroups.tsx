import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { space, Text } from "@/ui";
import { CrewPicture } from "./CrewPicture";

export function NoGroups({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View aria-hidden testID="crew-picture">
        <CrewPicture />
      </View>
      <View style={styles.column}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {t("groups.emptyTitle")}
        </Text>
        <Text color="muted" centered>
          {t("groups.emptyMessage")}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xxl },
  column: { width: "100%", maxWidth: 340, gap: space.sm },
  actions: { marginTop: space.lg, gap: space.md },
});
