import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space, Text, themedStyles } from "@/ui";

export function NewDivider() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="tag" color="errorText">
        {t("chat.new")}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg, paddingTop: 6 },
  rule: { flex: 1, height: 1, backgroundColor: colors.errorText },
}));
