import type { Group } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { type ColorName, IconButton } from "@/ui";

export function SettingsButton({ group, color }: { group: Group; color: ColorName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t("groups.settingsOf", { name: group.name })}
      color={color}
      onPress={() => navigation.navigate("GroupSettings", { groupId: group.id })}
    />
  );
}
