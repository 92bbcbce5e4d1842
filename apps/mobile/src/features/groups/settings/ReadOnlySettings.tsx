import type { Group } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/i18n/useFormat";
import { ListRow, SectionTitle } from "@/ui";
import { useGroupText } from "../useGroupText";

export function ReadOnlySettings({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { qualityOf } = useGroupText();
  const { duration } = useFormat();
  return (
    <>
      <SectionTitle>{t("groups.adminsOnly")}</SectionTitle>
      <ListRow title={t("groups.name")} subtitle={group.name} />
      <ListRow title={t("groups.gpsInterval")} subtitle={duration(group.gpsIntervalSec)} />
      <ListRow title={t("groups.audioQuality")} subtitle={qualityOf(group.audioQuality)} />
      <ListRow title={t("groups.allowEmergency")} subtitle={t(group.allowEmergency ? "groups.on" : "groups.off")} />
    </>
  );
}
