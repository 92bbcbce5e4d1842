import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { space } from "./tokens";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** These controls sit at the right end, such as an `IconButton` with `color="onFill"`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.header}>
      <View style={styles.bar}>
        {onBack && <IconButton icon={ChevronLeft} label={t("common.back")} color="onFill" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <Text role="heading" variant="title" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="onHeaderMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
  titles: { flex: 1, paddingVertical: space.xs, paddingRight: space.md },
  indented: { paddingLeft: space.md },
}));
