import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { LimitTextGrowth, space } from "@/ui";
import { ClosableNotice } from "./ClosableNotice";
import { OnAirBar } from "./OnAirBar";
import { PlaybackBar } from "./PlaybackBar";
import { useOnAir } from "./useOnAir";
import { usePlayback } from "./usePlayback";

/** The foot of every screen but Talk: whose voice is heard, and what became of the user's own talk. */
export function TalkDock() {
  return (
    <SafeAreaView edges={["left", "right"]}>
      <LimitTextGrowth>
        <ClosableNotice onlyNew />
        <Voice />
      </LimitTextGrowth>
    </SafeAreaView>
  );
}

/** There is room for one bar. An open microphone comes first, and then what the speaker is playing. */
function Voice() {
  const navigation = useNavigation();
  const onAir = useOnAir();
  const playback = usePlayback();
  const openTalk = () => navigation.navigate("Tabs", { screen: "Talk" }, { pop: true });
  const bar =
    playback && onAir?.side !== "own" ? (
      <PlaybackBar playback={playback} onOpen={openTalk} />
    ) : (
      onAir && <OnAirBar onAir={onAir} onOpen={openTalk} />
    );
  return bar && <View style={styles.margin}>{bar}</View>;
}

const styles = StyleSheet.create({ margin: { margin: space.sm } });
