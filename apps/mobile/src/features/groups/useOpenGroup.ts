import type { GroupId } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import { useAccount } from "@/client";

/** Makes a group the active one, and opens its map. */
export function useOpenGroup() {
  const { groups } = useAccount();
  const navigation = useNavigation();
  return (groupId: GroupId) => {
    groups.activate(groupId);
    navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  };
}
