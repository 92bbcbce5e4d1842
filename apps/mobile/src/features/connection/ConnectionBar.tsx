import { useIsFocused } from "@react-navigation/native";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useConnectionStatus } from "@/client";
import { Banner } from "@/ui";

/** The first attempt to connect shows nothing, so that starting the app or changing group does not flash the bar. */
export function ConnectionBar() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  return useConnectionStatus() === "offline" && focused && <Banner icon={WifiOff} message={t("common.offline")} />;
}
