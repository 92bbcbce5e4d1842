import { canSeeReceipts, type Message } from "@pushtalk/protocol";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useConversation } from "@/features/chat/conversationContext";
import { showNotStoredToast } from "@/features/unsent/showNotStoredToast";
import { Button, Icon, opacity, size, space, Text } from "@/ui";
import { useReceipts } from "./useReceipts";

/** Shows the reader's own acknowledgement. Admins also see how many others have acknowledged. */
export function AckControls({ message }: { message: Message }) {
  const { actor } = useConversation();
  return (
    <View style={styles.controls}>
      <OwnAck message={message} />
      {canSeeReceipts(actor) && <ReceiptCount message={message} />}
    </View>
  );
}

function OwnAck({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { inbox } = useAccount().announcements;
  const ackStatus = useStore(inbox.store, (all) => all[message.id]);

  if (!ackStatus) return null;
  if (ackStatus === "awaiting") {
    return (
      <Button
        label={t("announcements.acknowledge")}
        icon={Check}
        style={styles.button}
        onPress={() => void inbox.acknowledge(message).catch(showNotStoredToast)}
      />
    );
  }
  const arrived = ackStatus === "acknowledged";
  const color = arrived ? "successText" : "muted";
  return (
    <View style={[styles.line, styles.done]}>
      <Icon glyph={arrived ? Check : Clock} color={color} size={16} />
      <Text variant="status" color={color} style={styles.words}>
        {t(arrived ? "announcements.youAcknowledged" : "announcements.acknowledging")}
      </Text>
    </View>
  );
}

function ReceiptCount({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { showSheet } = useConversation();
  const receipts = useReceipts(message);
  const color = receipts?.share === 1 ? "successText" : "link";
  return (
    <Pressable
      role="button"
      onPress={() => showSheet({ kind: "receipts", message })}
      style={({ pressed }) => [styles.line, styles.tally, pressed && styles.pressed]}
    >
      <Icon glyph={CheckCheck} color={color} size={16} />
      <Text variant="label" color={color} style={styles.words}>
        {receipts?.tally ?? t("announcements.receipts")}
      </Text>
      <Icon glyph={ChevronRight} color={color} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.lg },
  button: { marginTop: 6, paddingVertical: space.sm },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  done: { paddingTop: space.xs },
  tally: { minHeight: size.touch, marginBottom: -space.sm, marginTop: -space.xs },
  pressed: { opacity: opacity.pressed },
  words: { flexShrink: 1 },
});
