import { FlashList, type FlashListRef } from "@shopify/flash-list";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ListRow, Text } from "@/ui";
import { PinDisc, usePinDetails } from "./PinView";
import type { CanvasProps, Focus, Pin } from "./types";

/** Lists the markers as rows when no map can be drawn. */
export function PinList({ pins, focus }: CanvasProps) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Pin>>(null);
  const byName = [...pins].sort((a, b) => a.name.localeCompare(b.name));

  const scrollTo = useEffectEvent(({ userId }: Focus) => {
    const index = byName.findIndex((pin) => pin.userId === userId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => focus && scrollTo(focus), [focus]);

  if (pins.length === 0) {
    return <EmptyState icon={MapPin} title={t("location.nobodyYet")} message={t("location.nobodyYetHint")} />;
  }
  return (
    <FlashList
      ref={list}
      data={byName}
      keyExtractor={(pin) => pin.userId}
      renderItem={({ item }) => <PinRow pin={item} focused={item.userId === focus?.userId} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function PinRow({ pin, focused }: { pin: Pin; focused: boolean }) {
  return (
    <ListRow title={pin.name} titleColor={focused ? "link" : undefined} leading={<PinDisc {...pin} />}>
      <Text variant="detail" color="muted">
        {usePinDetails(pin)}
      </Text>
      <Text variant="detail" color="muted" selectable>
        {`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
      </Text>
    </ListRow>
  );
}
