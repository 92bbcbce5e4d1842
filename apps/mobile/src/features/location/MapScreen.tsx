import { useTranslation } from "react-i18next";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { GroupMap } from "./GroupMap";

export function MapScreen() {
  const { t } = useTranslation();
  return <ActiveGroupScreen title={t("tabs.Map")}>{(group) => <GroupMap group={group} />}</ActiveGroupScreen>;
}
