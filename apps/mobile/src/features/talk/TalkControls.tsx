import { canBroadcast, canStartEmergency, type Group } from "@pushtalk/protocol";
import { StyleSheet, View } from "react-native";
import { size, space, themedStyles } from "@/ui";
import { BroadcastButton } from "./BroadcastButton";
import { ChannelStatus } from "./ChannelStatus";
import { EmergencyButton } from "./EmergencyButton";
import { MuteButton } from "./MuteButton";
import { TalkButton } from "./TalkButton";
import { TalkNotices } from "./TalkNotices";

/** The talk button and what stands around it. Notices grow upwards, so the button never moves under the thumb. */
export function TalkControls({ group }: { group: Group }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <TalkNotices />
        <ChannelStatus group={group} />
        <View style={styles.stage}>
          <TalkButton />
          <View style={[styles.corner, styles.left]}>
            <MuteButton />
          </View>
          <View style={[styles.corner, styles.right]}>{canStartEmergency(group) && <EmergencyButton />}</View>
        </View>
        {canBroadcast(group) && <BroadcastButton />}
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
