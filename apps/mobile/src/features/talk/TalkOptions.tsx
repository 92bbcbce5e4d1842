import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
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
          <SwitchRow
            label={t("talk.tapToTalk")}
            hint={t("talk.tapToTalkHint")}
            value={chosen.tapToTalk}
            onChange={(tapToTalk) => preferences.setState({ tapToTalk })}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
