import { memo, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useScheme } from "@/ui";
import { CLOSE_ZOOM, FRAME_PADDING, memberIdsKey } from "./framing";
import { type LabelledMarker, layerOf, shareLabels } from "./labels";
import { MapNote } from "./MapNote";
import { MARKER_SIZE, MarkerView } from "./MarkerView";
import type { CanvasProps } from "./types";

const ANCHOR = { x: 0.5, y: MARKER_SIZE.disc / 2 / MARKER_SIZE.height };
const REDRAW_MS = 400;
/** This is about 300 m. The map never frames a smaller area, or it would zoom all the way in on a single marker. */
const LEAST_MARGIN_DEG = 0.0015;

export function PhoneMap({ markers, focus }: CanvasProps) {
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
    if (movedByUser.current || focus || markers.length === 0) return;
    const corners = markers.flatMap(({ lat, lng }) =>
      [-LEAST_MARGIN_DEG, LEAST_MARGIN_DEG].map((margin) => ({ latitude: lat + margin, longitude: lng + margin })),
    );
    const { x, y } = FRAME_PADDING;
    map.current?.fitToCoordinates(corners, { edgePadding: { left: x, right: x, top: y, bottom: y }, animated: false });
  });
  const memberIds = memberIdsKey(markers);
  useEffect(() => {
    if (usable) frameAll();
  }, [usable, memberIds]);

  useEffect(() => {
    if (!usable || !focus) return;
    map.current?.animateCamera({ center: { latitude: focus.lat, longitude: focus.lng }, zoom: CLOSE_ZOOM });
  }, [usable, focus]);

  return (
    <>
      {markers.length === 0 && <MapNote>{t("location.nobodyYetHint")}</MapNote>}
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
        {shareLabels(markers, focus?.userId, width / spanDeg).map((marker) => (
          <PhoneMarker key={marker.userId} {...marker} />
        ))}
      </MapView>
    </>
  );
}

const PhoneMarker = memo(function PhoneMarker({ userId: _id, lat, lng, ...appearance }: LabelledMarker) {
  // While it tracks changes, Google Maps redraws the marker on every frame. So tracking is on only briefly after a
  // change.
  const wanted = JSON.stringify([appearance, useScheme()]);
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(wanted), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={ANCHOR}
      zIndex={layerOf(appearance)}
      tracksViewChanges={drawn !== wanted}
    >
      <MarkerView {...appearance} />
    </Marker>
  );
});

const styles = StyleSheet.create({ map: { flex: 1 } });
