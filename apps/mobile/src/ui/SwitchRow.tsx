import { Platform, Pressable, StyleSheet, Switch, View } from "react-native";
import { Text } from "./Text";
import { themedStyles, useColors } from "./theme";
import { space } from "./tokens";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Leaves out the line under the row. */
  last?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled, last }: SwitchRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.row, last && styles.last]}>
      {/* The words widen the touch area; the switch alone is the control for keyboards and screen readers. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.faint, true: colors.primary }}
        thumbColor={colors.onFill}
        {...Platform.select({ web: { activeThumbColor: colors.onFill } })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  last: { borderBottomWidth: 0 },
  words: { flex: 1, minHeight: 52, justifyContent: "center", gap: 2, paddingHorizontal: space.lg, paddingVertical: 10 },
}));
