import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { space, Text } from "@/ui";
import { useConversation } from "./conversationContext";

/** It keeps its height while empty, so that the messages above never move. */
export function TypingLine() {
  const { t } = useTranslation();
  const { chat, userId } = useAccount();
  const { groupId } = useConversation();
  const [first, second, third] = useStore(chat.typing.store)
    .typists.filter((typist) => typist.groupId === groupId && typist.userId !== userId)
    .map(({ displayName }) => displayName);

  const words = () => {
    if (third) return t("chat.typingMany");
    if (first && second) return t("chat.typingTwo", { first, second });
    return first ? t("chat.typingOne", { name: first }) : "\u00a0";
  };
  return (
    <Text variant="small" color="muted" numberOfLines={1} style={styles.line}>
      {words()}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: 2 },
});
