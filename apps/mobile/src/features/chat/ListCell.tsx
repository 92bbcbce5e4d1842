import { type ComponentProps, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * This cell reports its size for the row that it holds now. In a browser the size is measured late, and FlashList
 * throws if it is reported for a row that has since been removed.
 */
export function ListCell({ onLayout, index: _index, ...props }: ComponentProps<typeof View> & { index: number }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
