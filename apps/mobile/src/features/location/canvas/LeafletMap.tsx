import "leaflet/dist/leaflet.css";
import "./leaflet-theme.css";
import * as L from "leaflet";
import { type CSSProperties, memo, useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { size, useColors } from "@/ui";
import { CLOSE_ZOOM, FRAME_PADDING, memberIdsKey } from "./framing";
import { googleKeys } from "./googleKeys";
import { useGoogleTiles } from "./googleTiles";
import { type LabelledMarker, layerOf, shareLabels } from "./labels";
import { MapNote } from "./MapNote";
import { MARKER_SIZE, MarkerView } from "./MarkerView";
import type { CanvasProps } from "./types";

const MAX_ZOOM = 20;
const WORLD_PX_AT_ZOOM_0 = 256;

export function LeafletMap({ markers, focus }: CanvasProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const frame = useRef<HTMLDivElement>(null);
  const movedByUser = useRef(false);
  const [map, setMap] = useState<L.Map>();
  const [zoom, setZoom] = useState(CLOSE_ZOOM);
  const { browserKey } = googleKeys();
  const tilesFailed = useGoogleTiles(map, browserKey);

  const frameAll = useEffectEvent(() => {
    if (movedByUser.current || focus || markers.length === 0) return;
    const padding = L.point(FRAME_PADDING.x, FRAME_PADDING.y);
    map?.fitBounds(L.latLngBounds(markers), { padding, maxZoom: CLOSE_ZOOM, animate: false });
  });

  useEffect(() => {
    if (!frame.current) return;
    const options = {
      center: L.latLng(0, 0),
      zoom: 2,
      minZoom: 1,
      maxZoom: MAX_ZOOM,
      zoomControl: false,
      attributionControl: false,
    };
    const created = L.map(frame.current, options);
    created.on("zoomend", () => setZoom(created.getZoom()));
    L.gridLayer({ className: "plain-grid", tileSize: 64, maxZoom: MAX_ZOOM }).addTo(created);
    L.control.scale({ imperial: false, position: "topleft" }).addTo(created);
    // Leaflet notices only when the window is resized, but banners and panels resize the map too.
    const resizing = new ResizeObserver(() => {
      if (!frame.current?.clientHeight) return;
      created.invalidateSize();
      frameAll();
    });
    resizing.observe(frame.current);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const titles = { zoomInTitle: t("location.zoomIn"), zoomOutTitle: t("location.zoomOut") };
    const buttons = L.control.zoom({ position: "topright", ...titles }).addTo(map);
    return () => void buttons.remove();
  }, [map, t]);

  const memberIds = memberIdsKey(markers);
  const someoneLeftView = !!map && markers.some((marker) => !map.getBounds().contains(marker));
  useEffect(() => frameAll(), [map, memberIds, someoneLeftView]);
  useEffect(() => {
    if (focus) map?.setView(focus, Math.max(map.getZoom(), CLOSE_ZOOM));
  }, [map, focus]);

  const noteMovedByUser = () => {
    movedByUser.current = true;
  };
  const style = {
    position: "absolute",
    inset: 0,
    "--ground": colors.sunken,
    "--line": colors.strongBorder,
    "--surface": colors.surface,
    "--ink": colors.text,
    "--touch": `${size.touch}px`,
  } as CSSProperties;

  return (
    <>
      {!browserKey && <MapNote>{t("location.needsKey", { setting: "EXPO_PUBLIC_GOOGLE_MAPS_KEY" })}</MapNote>}
      {tilesFailed && <MapNote>{t("location.tilesFailed")}</MapNote>}
      {markers.length === 0 && <MapNote>{t("location.nobodyYetHint")}</MapNote>}
      <View style={{ flex: 1 }}>
        <div
          ref={frame}
          role="region"
          aria-label={t("tabs.Map")}
          style={style}
          onPointerDownCapture={noteMovedByUser}
          onWheelCapture={noteMovedByUser}
          onKeyDownCapture={noteMovedByUser}
        />
      </View>
      {map &&
        shareLabels(markers, focus?.userId, (WORLD_PX_AT_ZOOM_0 * 2 ** zoom) / 360).map((marker) => (
          <LeafletMarker key={marker.userId} map={map} {...marker} />
        ))}
    </>
  );
}

type LeafletMarkerProps = LabelledMarker & { map: L.Map };

/** Leaflet places an empty box and React fills it, so a name never becomes HTML. */
const LeafletMarker = memo(function LeafletMarker({ map, userId: _id, lat, lng, ...appearance }: LeafletMarkerProps) {
  const [box] = useState(() => document.createElement("div"));
  const [leafletMarker] = useState(() => {
    const iconAnchor = L.point(MARKER_SIZE.width / 2, MARKER_SIZE.disc / 2);
    const icon = L.divIcon({ html: box, className: "", iconSize: [MARKER_SIZE.width, MARKER_SIZE.height], iconAnchor });
    return L.marker([lat, lng], { icon, interactive: false, keyboard: false });
  });

  useEffect(() => {
    leafletMarker.addTo(map);
    return () => void leafletMarker.remove();
  }, [map, leafletMarker]);
  useEffect(() => void leafletMarker.setLatLng([lat, lng]), [leafletMarker, lat, lng]);
  const layer = layerOf(appearance);
  useEffect(() => void leafletMarker.setZIndexOffset(layer * 10_000), [leafletMarker, layer]);

  return createPortal(<MarkerView {...appearance} />, box);
});
