import { CHAT_LIMITS, countCharacters, messageBodySchema } from "@pushtalk/protocol";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View, type TextInputKeyPressEvent } from "react-native";
import { IconButton, radius, space, Text, themedStyles, typography, useColors } from "@/ui";

const counterShownFrom = CHAT_LIMITS.body.max * 0.9;

interface ComposerProps {
  placeholder: string;
  text: string;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function Composer({ placeholder, text, onChange, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const length = countCharacters(text.trim());
  const tooLong = length > CHAT_LIMITS.body.max;
  const sendable = messageBodySchema.safeParse(text).success;

  const sendOnEnter = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    if (sendable) onSend();
  };

  return (
    <View style={styles.composer}>
      {length > 0 && !sendable && (
        <Text role="alert" variant="caption" color="errorText" style={styles.note}>
          {t(tooLong ? "problems.message_length" : "problems.text_unreadable")}
        </Text>
      )}
      <View style={styles.capsule}>
        <TextInput
          aria-label={t("chat.message")}
          multiline
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={onChange}
          {...Platform.select({ web: { onKeyPress: sendOnEnter, rows: 1 } })}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t("chat.send")}
          color="onFill"
          fill="primary"
          disabled={!sendable}
          onPress={onSend}
        />
      </View>
      {length >= counterShownFrom && (
        <Text variant="small" color={tooLong ? "errorText" : "muted"} style={[styles.note, styles.counter]}>
          {length} / {CHAT_LIMITS.body.max}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  capsule: {
    flexDirection: "row",
    alignItems: "flex-end",
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.capsule,
    backgroundColor: colors.raised,
  },
  input: {
    ...typography.body,
    flex: 1,
    maxHeight: 132,
    paddingLeft: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
  },
  note: { paddingHorizontal: space.lg },
  counter: { textAlign: "right" },
}));
