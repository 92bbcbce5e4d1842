import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, Text, themedStyles } from "@/ui";
import { PinCard } from "./PinCard";
import { usePins } from "./usePins";

export function PinList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pins = usePins();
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
