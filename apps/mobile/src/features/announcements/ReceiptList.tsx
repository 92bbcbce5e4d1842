import { canRemind, type Message, type NamedReceipt } from "@pushtalk/protocol";
import BellRing from "lucide-react-native/icons/bell-ring";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount, useConnectionStatus } from "@/client";
import { useConversation } from "@/features/chat/conversationContext";
import { QuoteBlock } from "@/features/chat/QuoteBlock";
import { useAction } from "@/forms/useAction";
import { useFormat } from "@/i18n/useFormat";
import { Avatar, Button, Icon, Loading, Notice, radius, space, Text, themedStyles } from "@/ui";
import { useReceipts } from "./useReceipts";

const states = {
  notDelivered: { rank: 0, glyph: CircleDashed, color: "errorText" },
  delivered: { rank: 1, glyph: Check, color: "muted" },
  acknowledged: { rank: 2, glyph: CheckCheck, color: "successText" },
} as const;

function stateOf({ acknowledgedAt, deliveredAt }: NamedReceipt) {
  if (acknowledgedAt) return "acknowledged";
  return deliveredAt ? "delivered" : "notDelivered";
}

/** People who have yet to acknowledge come first, and people who have left the group come last. */
const byUrgency = (a: NamedReceipt, b: NamedReceipt) =>
  Number(!!a.departure) - Number(!!b.departure) ||
  states[stateOf(a)].rank - states[stateOf(b)].rank ||
  a.displayName.localeCompare(b.displayName);

const canBeReminded = ({ acknowledgedAt, departure }: NamedReceipt) => !acknowledgedAt && !departure;

export function ReceiptList({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actor } = useConversation();
  const receipts = useReceipts(message);
  const offline = useConnectionStatus() === "offline";

  if (!receipts) return offline ? <Notice tone="warning" message={t("errors.unavailable")} /> : <Loading />;
  return (
    <>
      <QuoteBlock quote={message} />
      {offline && <Notice tone="warning" message={t("announcements.stale")} />}
      <Text variant="strong" aria-live="polite">
        {receipts.tally}
      </Text>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${receipts.share * 100}%` }]} />
      </View>
      {canRemind(actor) && message.needsAck && receipts.people.some(canBeReminded) && <Remind message={message} />}
      <View role="list" style={styles.people}>
        {[...receipts.people].sort(byUrgency).map((person) => (
          <Person key={person.userId} receipt={person} />
        ))}
      </View>
    </>
  );
}

function Remind({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { receipts } = useAccount().announcements;
  const [count, setCount] = useState<number>();
  const { run, busy, error } = useAction(() => receipts.remind(message).then(setCount));
  return (
    <>
      <Button label={t("announcements.remind")} icon={BellRing} variant="outline" busy={busy} onPress={run} />
      {!!error && <Notice tone="error" message={error} />}
      {!error && count !== undefined && <Notice message={t("announcements.reminded", { count })} />}
    </>
  );
}

function Person({ receipt }: { receipt: NamedReceipt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { day, time } = useFormat();
  const state = stateOf(receipt);
  const { glyph, color } = states[state];
  const moment = receipt.acknowledgedAt ?? receipt.deliveredAt;
  const name = receipt.departure === "deleted" ? t("common.deletedUser") : receipt.displayName;
  return (
    <View role="listitem" style={styles.person}>
      <Avatar name={name} seed={receipt.userId} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {receipt.departure === "left" && (
            <Text variant="caption" color="muted">
              {t("announcements.left")}
            </Text>
          )}
        </View>
        <Text variant="caption" color={color}>
          {t(`announcements.${state}`)}
          {moment && ` · ${day(moment)}, ${time(moment)}`}
        </Text>
      </View>
      <Icon glyph={glyph} color={color} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, marginTop: -space.xs, borderRadius: radius.round, backgroundColor: colors.border },
  progress: { height: "100%", borderRadius: radius.round, backgroundColor: colors.successText },
  people: { gap: space.md },
  person: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: space.xs },
  name: { flexShrink: 1 },
}));
