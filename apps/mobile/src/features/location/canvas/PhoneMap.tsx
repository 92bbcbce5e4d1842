import { memo, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useScheme } from "@/ui";
import { CLOSE_ZOOM, FRAME_PADDING, whoIsOn } from "./framing";
import { type LabelledPin, layerOf, shareLabels } from "./labels";
import { MapNote } from "./MapNote";
import { PIN, PinView } from "./PinView";
import type { CanvasProps } from "./types";

const ANCHOR = { x: 0.5, y: PIN.disc / 2 / PIN.height };
const REDRAW_MS = 400;
/** This is about 300 m. The map never frames a smaller area, or it would zoom all the way in on a single marker. */
const LEAST_MARGIN_DEG = 0.0015;

export function PhoneMap({ pins, focus }: CanvasProps) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const movedByUser = useRef(false);
  // Android ignores the camera until the map is both ready and laid out.
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);
  const usable = ready && laidOut;
  const { width } = useWindowDimensions();
  const [spanDeg, setSpanDeg] = useState(2 * LEAST_MARGIN_DEG);

  const frameAll = useEffectEvent(() => {
    if (movedByUser.current || focus || pins.length === 0) return;
    const corners = pins.flatMap(({ lat, lng }) =>
      [-LEAST_MARGIN_DEG, LEAST_MARGIN_DEG].map((margin) => ({ latitude: lat + margin, longitude: lng + margin })),
    );
    const { x, y } = FRAME_PADDING;
    map.current?.fitToCoordinates(corners, { edgePadding: { left: x, right: x, top: y, bottom: y }, animated: false });
  });
  const who = whoIsOn(pins);
  useEffect(() => {
    if (usable) frameAll();
  }, [usable, who]);

  useEffect(() => {
    if (!usable || !focus) return;
    map.current?.animateCamera({ center: { latitude: focus.lat, longitude: focus.lng }, zoom: CLOSE_ZOOM });
  }, [usable, focus]);

  return (
    <>
      {pins.length === 0 && <MapNote>{t("location.nobodyYetHint")}</MapNote>}
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        userInterfaceStyle={scheme}
        // North stays up, so that a marker's arrow is its heading.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onLayout={() => setLaidOut(true)}
        onRegionChangeComplete={({ longitudeDelta }, { isGesture }) => {
          setSpanDeg(longitudeDelta);
          if (isGesture) movedByUser.current = true;
        }}
      >
        {shareLabels(pins, focus?.userId, width / spanDeg).map((pin) => (
          <PhoneMarker key={pin.userId} {...pin} />
        ))}
      </MapView>
    </>
  );
}

const PhoneMarker = memo(function PhoneMarker({ userId: _id, lat, lng, ...look }: LabelledPin) {
  // While it tracks changes, Google Maps redraws the marker on every frame. So tracking is on only briefly after a
  // change.
  const wanted = JSON.stringify([look, useScheme()]);
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(wanted), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={ANCHOR}
      zIndex={layerOf(look)}
      tracksViewChanges={drawn !== wanted}
    >
      <PinView {...look} />
    </Marker>
  );
});

const styles = StyleSheet.create({ map: { flex: 1 } });
