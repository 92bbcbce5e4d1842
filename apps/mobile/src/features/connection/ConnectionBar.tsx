import { useIsFocused } from "@react-navigation/native";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { Banner } from "@/ui";

/** The first attempt to connect shows nothing, so that starting the app or changing group does not flash the bar. */
export function ConnectionBar() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const offline = useConnectionStatus() === "offline";
  const { outdated } = useStore(useAccount().compatibility.store);
  if (!focused) return null;
  return (
    <>
      {offline && <Banner icon={WifiOff} message={t("common.offline")} />}
      {outdated && <Banner icon={CircleArrowUp} message={t(`common.outdated_${outdated}`)} />}
    </>
  );
}
