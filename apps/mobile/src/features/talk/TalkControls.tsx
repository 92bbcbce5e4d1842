import type { Group } from "@pushtalk/protocol";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { size, space, themedStyles } from "@/ui";
import { BroadcastButton } from "./BroadcastButton";
import { ChannelStatus } from "./ChannelStatus";
import { CornerButton } from "./CornerButton";
import { EmergencyButton } from "./EmergencyButton";
import { TalkButton } from "./TalkButton";
import { TalkNotices } from "./TalkNotices";

/** The talk button and what stands around it. Notices grow upwards, so the button never moves under the thumb. */
export function TalkControls({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { receiver } = useAccount().talk;
  const muted = useStore(receiver.store, (state) => state.muted);
  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <TalkNotices />
        <ChannelStatus group={group} />
        <View style={styles.stage}>
          <TalkButton />
          <View style={[styles.corner, styles.left]}>
            <CornerButton
              icon={muted ? VolumeX : Volume2}
              label={t(muted ? "talk.unmute" : "talk.mute")}
              color={muted ? "errorText" : "secondary"}
              onPress={() => receiver.setMuted(!muted)}
            />
          </View>
          <View style={[styles.corner, styles.right]}>{group.allowEmergency && <EmergencyButton />}</View>
        </View>
        {group.role === "admin" && <BroadcastButton />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  column: { width: "100%", maxWidth: size.column },
  stage: { alignItems: "center", marginBottom: space.md },
  corner: { position: "absolute", bottom: 0 },
  left: { left: 0 },
  right: { right: 0 },
}));
