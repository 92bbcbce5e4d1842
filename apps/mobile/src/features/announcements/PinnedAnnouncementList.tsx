import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, Text, themedStyles } from "@/ui";
import { PinCard } from "./PinCard";
import { usePinnedAnnouncements } from "./usePinnedAnnouncements";

export function PinnedAnnouncementList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pins = usePinnedAnnouncements();
  if (pins.length === 0) return <Text color="muted">{t("announcements.noPins")}</Text>;
  return pins.map((pin) => (
    <View key={pin.id} style={styles.card}>
      <PinCard pin={pin} />
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.button, backgroundColor: colors.announcementPanel },
}));
