import type { OutboxEntry } from "@pushtalk/client";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { useErrorText } from "@/i18n/useErrorText";
import { Button, Icon, space, Text } from "@/ui";

const looks = {
  sending: { glyph: Clock, color: "muted" },
  sent: { glyph: Check, color: "muted" },
  failed: { glyph: CircleAlert, color: "errorText" },
} as const;

/** How far one of the user's own messages has got. */
export function Delivery({ unsent }: { unsent: OutboxEntry | undefined }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { outbox } = useAccount().chat;
  const status = unsent?.status ?? "sent";
  const { glyph, color } = looks[status];

  return (
    <View style={styles.line}>
      <Icon glyph={glyph} color={color} size={13} />
      <Text variant="small" color={color} style={styles.words}>
        {t(`chat.${status}`)}
        {unsent?.refusal && `. ${errorText(unsent.refusal)}`}
      </Text>
      {unsent?.status === "failed" && (
        <>
          <Button
            label={t("chat.retry")}
            variant="link"
            style={styles.action}
            onPress={() => outbox.retry(unsent.draft.clientId)}
          />
          <Button
            label={t("chat.discard")}
            variant="link"
            style={styles.action}
            onPress={() => outbox.discard(unsent.draft.clientId)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs, marginTop: 2 },
  words: { flexShrink: 1 },
  action: { paddingVertical: 0, paddingHorizontal: space.sm },
});
