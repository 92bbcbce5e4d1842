import type { Draft } from "@pushtalk/client";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choice, radius, space, SwitchRow, themedStyles } from "@/ui";

export type AnnounceChoices = NonNullable<Draft["announcement"]>;

export const PLAIN_ANNOUNCEMENT: AnnounceChoices = { needsAck: false, pinForSec: null };

const pinHours = [1, 8, 24];
const hourSec = 3600;

interface AnnounceOptionsProps {
  choices: AnnounceChoices;
  onChange: (choices: AnnounceChoices) => void;
}

export function AnnounceOptions({ choices, onChange }: AnnounceOptionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <SwitchRow
        label={t("announcements.askForAck")}
        value={choices.needsAck}
        onChange={(needsAck) => onChange({ ...choices, needsAck })}
      />
      <View style={styles.expiry}>
        <Choice
          label={t("announcements.pinFor")}
          options={[
            { value: 0, label: t("announcements.noLimit") },
            ...pinHours.map((count) => ({ value: count * hourSec, label: t("announcements.hours", { count }) })),
          ]}
          value={choices.pinForSec ?? 0}
          onChange={(seconds) => onChange({ ...choices, pinForSec: seconds || null })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.announcementPanel,
  },
  expiry: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
}));
