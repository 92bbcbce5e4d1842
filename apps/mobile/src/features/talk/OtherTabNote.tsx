import AppWindow from "lucide-react-native/icons/app-window";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useHasLasted } from "@/platform/useHasLasted";
import { Icon, space, Text } from "@/ui";

/** A tab that is alone has its claim granted well within this time. */
const CLAIM_MS = 1_500;

/** Says why this browser tab is silent. */
export function OtherTabNote() {
  const { t } = useTranslation();
  const playsElsewhere = useStore(useAccount().talk.receiver.store, (state) => state.playsElsewhere);
  if (!useHasLasted(playsElsewhere, CLAIM_MS)) return null;
  return (
    <View role="status" style={styles.line}>
      <Icon glyph={AppWindow} size={16} />
      <Text variant="caption" color="muted" style={styles.words}>
        {t("playback.otherTab")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
});
