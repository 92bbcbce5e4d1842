import { canBroadcast, canStartEmergency, type Group } from "@pushtalk/protocol";
import { StyleSheet, View } from "react-native";
import { space, themedStyles } from "@/ui";
import { BroadcastButton } from "./BroadcastButton";
import { ChannelStatus } from "./ChannelStatus";
import { ClosableNotice } from "./ClosableNotice";
import { EmergencyButton } from "./EmergencyButton";
import { MuteButton } from "./MuteButton";
import { TalkButton } from "./TalkButton";

/** The talk controls, low enough to sit under the chat on a wide screen. */
export function TalkStrip({ group }: { group: Group }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ClosableNotice />
      <ChannelStatus group={group} />
      <View style={styles.row}>
        <TalkButton compact />
        <View style={styles.others}>
          <View style={styles.round}>
            <MuteButton />
            {canStartEmergency(group) && <EmergencyButton />}
          </View>
          {canBroadcast(group) && <BroadcastButton />}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  others: { flex: 1, gap: space.sm },
  round: { flexDirection: "row", justifyContent: "space-evenly" },
}));
