import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, space, Text, themedStyles } from "@/ui";

export function LostGroupsBar({ names, dismiss }: { names: string[]; dismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (names.length === 0) return null;
  return (
    <View style={styles.bar}>
      <Text role="alert" variant="label" color="announcementText" style={styles.words}>
        {t("groups.lost", { name: names.join(", ") })}
      </Text>
      <IconButton icon={X} label={t("common.close")} color="announcementText" onPress={dismiss} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: space.lg, backgroundColor: colors.announcementPanel },
  words: { flex: 1, paddingVertical: space.sm },
}));
