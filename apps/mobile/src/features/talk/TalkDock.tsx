import { useNavigation } from "@react-navigation/native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ClosableNotice } from "./ClosableNotice";
import { OnAirBar } from "./OnAirBar";

/** The foot of every screen but Talk: who is on air, and what became of a talk that ended meanwhile. */
export function TalkDock() {
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={["left", "right"]}>
      <ClosableNotice onlyNew />
      <OnAirBar onOpen={() => navigation.navigate("Tabs", { screen: "Talk" }, { pop: true })} />
    </SafeAreaView>
  );
}
