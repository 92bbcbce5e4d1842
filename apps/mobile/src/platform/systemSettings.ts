import { Linking, Platform } from "react-native";

/** Opens this app's page in the phone's settings. A web page cannot open the browser's. */
export const openSystemSettings = Platform.OS === "web" ? undefined : () => void Linking.openSettings();
