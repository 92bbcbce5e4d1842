import { FlashList, type FlashListRef } from "@shopify/flash-list";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ListRow, Text } from "@/ui";
import { MarkerDisc, useMarkerDetails } from "./MarkerView";
import type { CanvasProps, Focus, MemberMarker } from "./types";

/** Lists the markers as rows when no map can be drawn. */
export function MarkerList({ markers, focus }: CanvasProps) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<MemberMarker>>(null);
  const byName = [...markers].sort((a, b) => a.name.localeCompare(b.name));

  const scrollTo = useEffectEvent(({ userId }: Focus) => {
    const index = byName.findIndex((marker) => marker.userId === userId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => focus && scrollTo(focus), [focus]);

  if (markers.length === 0) {
    return <EmptyState icon={MapPin} title={t("location.nobodyYet")} message={t("location.nobodyYetHint")} />;
  }
  return (
    <FlashList
      ref={list}
      data={byName}
      keyExtractor={(marker) => marker.userId}
      renderItem={({ item }) => <MarkerRow marker={item} focused={item.userId === focus?.userId} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function MarkerRow({ marker, focused }: { marker: MemberMarker; focused: boolean }) {
  return (
    <ListRow title={marker.name} titleColor={focused ? "link" : undefined} leading={<MarkerDisc {...marker} />}>
      <Text variant="detail" color="muted">
        {useMarkerDetails(marker)}
      </Text>
      <Text variant="detail" color="muted" selectable>
        {`${marker.lat.toFixed(5)}, ${marker.lng.toFixed(5)}`}
      </Text>
    </ListRow>
  );
}
