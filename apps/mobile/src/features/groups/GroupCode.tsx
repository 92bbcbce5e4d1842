import type { Group } from "@pushtalk/protocol";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { useSignedIn } from "@/client";
import { Button, radius, showToast, space, Text, themedStyles } from "@/ui";
import { joinLinks } from "./joinLink";

/** Shows the code that lets people join. The server gives it only to admins. */
export function GroupCode({ group: { name, code } }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { serverUrl: server } = useSignedIn();
  if (!code) return null;

  const copy = async (text: string, confirmation: string) => {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(copied ? confirmation : t("groups.copyFailed"));
  };

  const share = () => {
    const message = t("groups.invitation", { name, code, server, ...joinLinks(server, code) });
    // Many desktop browsers have no share sheet. An AbortError only means that the user closed the sheet.
    Share.share({ message }).catch(async (error: Error) => {
      if (error.name !== "AbortError") await copy(message, t("groups.invitationCopied"));
    });
  };

  return (
    <View style={styles.card}>
      <Text variant="label" color="secondary" centered>
        {t("groups.code")}
      </Text>
      <Text testID="group-code" variant="code" selectable centered maxFontSizeMultiplier={1.3}>
        {code}
      </Text>
      <Text variant="caption" color="muted" centered>
        {t("groups.codeHint")}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t("groups.copyCode")}
          icon={Copy}
          variant="outline"
          style={styles.action}
          onPress={() => void copy(code, t("groups.codeCopied"))}
        />
        <Button label={t("groups.shareCode")} icon={Share2} variant="outline" style={styles.action} onPress={share} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.md },
  action: { flexGrow: 1, paddingHorizontal: space.sm, backgroundColor: colors.surface },
}));
