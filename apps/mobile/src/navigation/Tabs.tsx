import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TalkScreen } from "@/features/talk/TalkScreen";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Talk" component={TalkScreen} />
    </Tab.Navigator>
  );
}
