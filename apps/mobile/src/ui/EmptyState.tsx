import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { radius, space } from "./tokens";

type EmptyStateProps = ({ icon: Glyph } | { picture: ReactNode }) & {
  title: string;
  message: string;
  /** These buttons say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, children, ...art }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <View style={styles.column}>
        <View aria-hidden style={styles.art}>
          {"picture" in art ? (
            art.picture
          ) : (
            <View style={styles.halo}>
              <View style={styles.disc}>
                <Icon glyph={art.icon} color="link" size={36} />
              </View>
            </View>
          )}
        </View>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
  column: { width: "100%", maxWidth: 340, gap: space.sm },
  art: { alignItems: "center", marginBottom: space.md },
  halo: { padding: space.md, borderRadius: radius.round, borderWidth: 2, borderColor: colors.selected },
  disc: { padding: space.xxl, borderRadius: radius.round, backgroundColor: colors.selected },
  actions: { marginTop: space.lg, gap: space.md },
}));
