import type { TalkEntry } from "@pushtalk/client";
import type { Member } from "@pushtalk/protocol";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Avatar, BottomSheet, Icon, opacity, size, space, Text } from "@/ui";
import { useAudience } from "./useAudience";

/** "Heard by 7 of 9", which opens the names. */
export function HeardBy({ entry }: { entry: TalkEntry }) {
  const { t } = useTranslation();
  const { heard, notHeard, words } = useAudience(entry);
  const [open, setOpen] = useState(false);
  const color = heard.length > 0 ? "successText" : "muted";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.tally, pressed && styles.pressed]}
      >
        <Icon glyph={CheckCheck} color={color} size={16} />
        <Text variant="status" color={color} style={styles.shrinks}>
          {words}
        </Text>
      </Pressable>
      <BottomSheet visible={open} title={words} onClose={() => setOpen(false)}>
        <Names title={t("talk.notHeard")} members={notHeard} />
        <Names title={t("talk.heard")} members={heard} />
      </BottomSheet>
    </>
  );
}

function Names({ title, members }: { title: string; members: Member[] }) {
  if (members.length === 0) return null;
  return (
    <View role="list" aria-label={title} style={styles.names}>
      <Text variant="label" color="muted">
        {title}
      </Text>
      {members.map(({ userId, displayName }) => (
        <View key={userId} role="listitem" style={styles.person}>
          <Avatar name={displayName} seed={userId} size={28} />
          <Text style={styles.shrinks}>{displayName}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { minHeight: size.touch, maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: space.xs },
  pressed: { opacity: opacity.pressed },
  shrinks: { flexShrink: 1 },
  names: { gap: space.sm },
  person: { flexDirection: "row", alignItems: "center", gap: space.md },
});
