import type { Action } from "@pushtalk/client";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { useUnsentReplay } from "@/features/talk/useUnsentReplay";
import { Button, showToast, space } from "@/ui";

interface FailedActionButtonsProps {
  action: Action;
  /** This is called once a message is back in its group's composer. */
  onTakenBack?: (message: Action<"message">) => void;
}

/** Offers the ways to deal with a failed action. A message's text can also be corrected or copied. */
export function FailedActionButtons({ action, onTakenBack }: FailedActionButtonsProps) {
  const { t } = useTranslation();
  const { actions, chat, groups } = useAccount();
  const message = action.kind === "message" ? action : undefined;

  const link = (label: string, onPress: () => void) => (
    <Button label={label} variant="link" style={styles.link} onPress={onPress} />
  );

  async function copy(text: string) {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(t(copied ? "chat.copied" : "errors.internal"));
  }

  return (
    <View style={styles.line}>
      {action.kind === "talk" ? <PlayTalk talk={action} /> : link(t("chat.retry"), () => actions.retry(action.id))}
      {message &&
        groups.find(message.payload.groupId) &&
        link(t("chat.edit"), () => {
          chat.drafts.takeBack(message);
          onTakenBack?.(message);
        })}
      {message && link(t("chat.copy"), () => void copy(message.payload.body))}
      {link(t("chat.discard"), () => actions.discard(action.id))}
    </View>
  );
}

/** The server would refuse a talk again, so it can only be heard, to say it anew. */
function PlayTalk({ talk }: { talk: Action<"talk"> }) {
  const { t } = useTranslation();
  const { playing, toggle } = useUnsentReplay(talk.payload.sessionId);
  const label = t(playing ? "speaking.stopPlaying" : "speaking.playShort");
  return <Button label={label} variant="link" style={styles.link} onPress={toggle} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.sm },
  link: { paddingVertical: 0, paddingHorizontal: space.sm },
});
