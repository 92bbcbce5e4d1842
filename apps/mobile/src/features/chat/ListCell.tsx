import { type ComponentProps, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * A FlashList cell that reports its size for the row that it holds now. In a browser the size comes late, and FlashList
 * throws if the row that the cell held before has gone.
 */
export function ListCell({ onLayout, index: _index, ...props }: ComponentProps<typeof View> & { index: number }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
