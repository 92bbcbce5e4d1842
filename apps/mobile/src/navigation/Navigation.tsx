import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useColors, useScheme } from "@/ui";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation() {
  const { t } = useTranslation();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ formatter: () => t("common.appName") }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { link, surface, text, border, danger } = useColors();
  return {
    dark: useScheme() === "dark",
    fonts: DefaultTheme.fonts,
    colors: { primary: link, background: surface, card: surface, text, border, notification: danger },
  };
}
