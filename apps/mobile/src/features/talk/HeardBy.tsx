import type { TalkEntry } from "@pushtalk/client";
import type { Member } from "@pushtalk/protocol";
import CheckCheck from "lucide-react-native/icons/check-check";
import MicOff from "lucide-react-native/icons/mic-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { Avatar, BottomSheet, Icon, opacity, size, space, Text } from "@/ui";
import { useAudience } from "./useAudience";

/** "Heard by 7 of 9", which opens the names. */
export function HeardBy({ entry }: { entry: TalkEntry }) {
  const { t } = useTranslation();
  const { heard, notHeard, words } = useAudience(entry);
  const [open, setOpen] = useState(false);
  const isSilent = useStore(useAccount().talk.silent, ({ ids }) => ids.includes(entry.talk.id));
  const color = heard.count > 0 ? "successText" : "muted";

  if (isSilent) {
    return (
      <View style={styles.tally}>
        <Icon glyph={MicOff} color="errorText" size={16} />
        <Text variant="status" color="errorText" style={styles.shrinks}>
          {t("speaking.noSound")}
        </Text>
      </View>
    );
  }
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
        <Names title={t("talk.notHeard")} {...notHeard} />
        <Names title={t("talk.heard")} {...heard} />
      </BottomSheet>
    </>
  );
}

function Names({ title, members, count }: { title: string; members: Member[]; count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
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
      {count > members.length && (
        <Text role="listitem" color="muted">
          {t("speaking.formerMembers", { count: count - members.length })}
        </Text>
      )}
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
