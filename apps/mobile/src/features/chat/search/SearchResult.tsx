import { findMatches, type Message } from "@pushtalk/protocol";
import { Pressable, StyleSheet, View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { Avatar, space, Text, themedStyles } from "@/ui";
import { MarkedText } from "../MarkedText";
import { useMessageText } from "../useMessageText";
import { snippetOf } from "./snippet";

export function SearchResult({ message, query, onPress }: { message: Message; query: string; onPress: () => void }) {
  const styles = useStyles();
  const { day, time } = useFormat();
  const { nameOf, bodyOf } = useMessageText();
  const name = nameOf(message.senderName);
  const text = snippetOf(bodyOf(message), query);
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <Avatar name={name} seed={message.senderId} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {day(message.createdAt)}, {time(message.createdAt)}
          </Text>
        </View>
        <Text numberOfLines={3}>
          <MarkedText text={text} marks={findMatches(text, query).map((range) => ({ ...range, kind: "match" }))} />
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.sunken },
  content: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  name: { flexShrink: 1 },
}));
