import { audioQualitySchema, type Group, isKnown, roleSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";

/** Words for a group's values, which a newer server may have added to. */
export function useGroupText() {
  const { t } = useTranslation();
  return {
    roleOf: (role: Group["role"]) => t(isKnown(roleSchema, role) ? `groups.role_${role}` : "common.updateToSee"),
    qualityOf: (quality: string | null) =>
      t(isKnown(audioQualitySchema, quality) ? `groups.quality_${quality}` : "common.updateToSee"),
  };
}
