import Circle from "lucide-react-native/icons/circle";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, Text, themedStyles, useColors } from "@/ui";
import type { LabelledPin } from "./labels";
import type { Pin } from "./types";

/** The member's position is at the centre of the disc. */
export const PIN = { width: 144, height: 68, disc: 28 };

export type PinLook = Omit<LabelledPin, "userId" | "lat" | "lng">;

/** Puts into words what the disc's colour and arrow show. */
export function usePinDetails({ age, stale, headingDeg }: Pick<Pin, "age" | "stale" | "headingDeg">) {
  const { t } = useTranslation();
  const details = [
    age,
    stale && t("location.stale"),
    headingDeg !== null && t("location.heading", { degrees: headingDeg }),
  ];
  return details.filter(Boolean).join(", ");
}

export function PinDisc({ stale, headingDeg }: Pick<Pin, "stale" | "headingDeg">) {
  const styles = useStyles();
  const { onFill } = useColors();
  const Mark = headingDeg === null ? Circle : Navigation2;
  return (
    <View
      testID="pin-disc"
      aria-hidden
      style={[styles.disc, stale && styles.stale, { transform: [{ rotate: `${headingDeg ?? 0}deg` }] }]}
    >
      <Mark size={headingDeg === null ? 10 : 16} color={onFill} fill={stale ? "none" : onFill} />
    </View>
  );
}

export const PinView = memo(function PinView({ name, age, stale, headingDeg, focused, standsFor }: PinLook) {
  const styles = useStyles();
  const details = usePinDetails({ age, stale, headingDeg });
  return (
    <View role="img" aria-label={`${name}, ${details}`} collapsable={false} style={styles.pin}>
      <PinDisc stale={stale} headingDeg={headingDeg} />
      {standsFor > 0 && (
        <View style={[styles.label, focused && styles.focused]}>
          <View style={styles.names}>
            <Text
              variant="tag"
              color={stale ? "secondary" : "text"}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.name}
            >
              {name}
            </Text>
            {standsFor > 1 && (
              <Text variant="tag" color="link" allowFontScaling={false}>
                +{standsFor - 1}
              </Text>
            )}
          </View>
          <Text variant="small" color="secondary" numberOfLines={1} allowFontScaling={false} centered>
            {age}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  pin: { width: PIN.width, height: PIN.height, alignItems: "center", gap: 2 },
  disc: {
    width: PIN.disc,
    height: PIN.disc,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
  stale: { backgroundColor: colors.unusable },
  label: {
    maxWidth: PIN.width,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  names: { flexDirection: "row", justifyContent: "center", gap: space.xs },
  name: { flexShrink: 1 },
  focused: { borderColor: colors.link, backgroundColor: colors.selected },
}));
