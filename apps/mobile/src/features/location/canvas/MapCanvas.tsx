import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { googleKeys } from "./googleKeys";
import { MapNote } from "./MapNote";
import { PhoneMap } from "./PhoneMap";
import { MarkerList } from "./MarkerList";
import type { CanvasProps } from "./types";

/** Without its key Google's map crashes the app, so the markers become a list. */
export function MapCanvas(props: CanvasProps) {
  const { t } = useTranslation();
  const system = Platform.OS === "ios" ? "ios" : "android";
  if (googleKeys()[system]) return <PhoneMap {...props} />;
  return (
    <>
      <MapNote>{t("location.needsKey", { setting: `GOOGLE_MAPS_${system.toUpperCase()}_KEY` })}</MapNote>
      <MarkerList {...props} />
    </>
  );
}
