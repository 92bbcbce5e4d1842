import type { Member } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar, opacity, radius, size, space, Text, themedStyles } from "@/ui";

interface MentionSuggestionsProps {
  people: Member[];
  active: number;
  onPick: (index: number) => void;
}

export function MentionSuggestions({ people, active, onPick }: MentionSuggestionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <View style={styles.panel}>
      {people.map(({ userId, displayName }, index) => (
        <Pressable
          key={userId}
          role="button"
          aria-label={t("chat.mention", { name: displayName })}
          onPress={() => onPick(index)}
          style={({ pressed }) => [styles.person, index === active && styles.active, pressed && styles.pressed]}
        >
          <Avatar name={displayName} seed={userId} size={28} />
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {displayName}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { overflow: "hidden", borderWidth: 1, borderColor: colors.border, borderRadius: radius.button },
  person: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: space.md },
  active: { backgroundColor: colors.selected },
  pressed: { opacity: opacity.pressed },
  name: { flex: 1 },
}));
