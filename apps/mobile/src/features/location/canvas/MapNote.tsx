import { space, Text, useColors } from "@/ui";

/** Shows a muted line of text about the map itself. */
export function MapNote({ children }: { children: string }) {
  const backgroundColor = useColors().raised;
  return (
    <Text
      variant="small"
      color="muted"
      centered
      maxFontSizeMultiplier={1.3}
      style={{ padding: space.xs, backgroundColor }}
    >
      {children}
    </Text>
  );
}
