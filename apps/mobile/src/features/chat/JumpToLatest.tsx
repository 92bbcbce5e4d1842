import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, opacity, radius, size, space, Text, themedStyles } from "@/ui";

export function JumpToLatest({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}>
      <View style={styles.pill}>
        <Icon glyph={ArrowDown} color="onFill" size={16} />
        <Text variant="status" color="onFill">
          {unreadCount > 0 ? t("chat.newMessages", { count: unreadCount }) : t("chat.jumpToLatest")}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  touchArea: { position: "absolute", bottom: 0, alignSelf: "center", minHeight: size.touch, justifyContent: "center" },
  pressed: { opacity: opacity.pressed },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
