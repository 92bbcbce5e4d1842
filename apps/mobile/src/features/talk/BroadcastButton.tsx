import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { useOnDuty } from "@/features/duty/useOnDuty";
import { Button } from "@/ui";

export function BroadcastButton() {
  const { t } = useTranslation();
  const { transmitter, button } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const online = useConnectionStatus() === "online";
  const onDuty = useOnDuty();

  if (transmission.phase !== "idle" && transmission.kind === "broadcast") {
    return <Button variant="danger" label={t("talk.endBroadcast")} onPress={button.stop} style={styles.grows} />;
  }
  const notice = transmission.phase === "idle" ? transmission.notice : null;
  const interrupted = notice?.type === "cut_short" && notice.kind === "broadcast" && notice.why !== "removed";
  return (
    <Button
      variant={interrupted ? "filled" : "outline"}
      icon={Radio}
      label={t(interrupted ? "talk.goLiveAgain" : "talk.startBroadcast")}
      disabled={!online || !onDuty || transmission.phase !== "idle"}
      onPress={() => button.toggle("broadcast")}
      style={styles.grows}
    />
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1, flexShrink: 1 } });
