import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { DutySwitch } from "@/features/duty/DutySwitch";
import { BottomSheet, IconButton, space, SwitchRow } from "@/ui";

export function TalkOptions() {
  const { t } = useTranslation();
  const { preferences } = useAccount().talk;
  const chosen = useStore(preferences);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={t("talk.options")} color="onFill" onPress={() => setOpen(true)} />
      <BottomSheet visible={open} title={t("talk.options")} onClose={() => setOpen(false)}>
        <View style={styles.rows}>
          <DutySwitch />
          <SwitchRow
            label={t("talk.tapToTalk")}
            hint={t("talk.tapToTalkHint")}
            value={chosen.tapToTalk}
            onChange={(tapToTalk) => preferences.setState({ tapToTalk })}
          />
          {Platform.OS !== "web" && (
            <SwitchRow
              label={t("duty.headset")}
              hint={t(Platform.OS === "ios" ? "duty.headsetHintIos" : "duty.headsetHint")}
              value={chosen.headsetButton}
              onChange={(headsetButton) => preferences.setState({ headsetButton })}
            />
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
