import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useId, useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { themedStyles, useColors } from "./theme";
import { radius, space, typography } from "./tokens";

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  /** An error is shown in place of the hint. */
  error?: string;
}

export function TextField({ label, hint, error, secureTextEntry, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;
  const description = { accessibilityHint: note, "aria-describedby": note && noteId, "aria-invalid": !!error };

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...description}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {!!note && (
        <Text id={noteId} role={error ? "alert" : undefined} variant="caption" color={error ? "errorText" : "muted"}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link, outlineColor: colors.link, outlineStyle: "solid", outlineWidth: 1 },
  invalid: { borderColor: colors.errorText, outlineColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
