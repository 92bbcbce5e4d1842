import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";

const tones = {
  info: { panel: "selected", ink: "secondary", glyph: Info },
  warning: { panel: "announcementPanel", ink: "announcementText", glyph: CircleAlert },
  error: { panel: "errorPanel", ink: "errorText", glyph: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof tones;
  icon?: Glyph;
  /** This button is drawn under the message. */
  children?: ReactNode;
}

/** Draws a tinted panel inside a screen's content. */
export function Notice({ message, tone = "info", icon, children }: NoticeProps) {
  const colors = useColors();
  const { panel, ink, glyph } = tones[tone];
  return (
    <View style={[styles.panel, { backgroundColor: colors[panel] }]}>
      <View style={styles.line}>
        <Icon glyph={icon ?? glyph} color={ink} />
        <Text role={tone === "error" ? "alert" : undefined} variant="detail" color={ink} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.md, borderRadius: radius.field },
  line: { flexDirection: "row", gap: space.sm },
  message: { flex: 1 },
});
