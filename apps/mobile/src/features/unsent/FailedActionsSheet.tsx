import type { Action } from "@pushtalk/client";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { useWhyNotSent } from "@/features/talk/useWhyNotSent";
import { useErrorText } from "@/i18n/useErrorText";
import { BottomSheet, space, Text, themedStyles } from "@/ui";
import { FailedActionButtons } from "./FailedActionButtons";
import { useActionText } from "./useActionText";
import { useFailedActions } from "./useFailedActions";

export function FailedActionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { groups } = useAccount();
  const actionText = useActionText();
  const errorText = useErrorText();
  const whyNotSent = useWhyNotSent();
  const reasonOf = ({ kind, refusal }: Action) =>
    kind === "talk" ? whyNotSent(refusal) : refusal ? errorText(refusal) : t("unsent.timedOut");

  function openComposer({ payload }: Action<"message">) {
    onClose();
    groups.activate(payload.groupId);
    navigation.navigate("Tabs", { screen: "Chat" }, { pop: true });
  }

  return (
    <BottomSheet visible title={t("unsent.title")} onClose={onClose}>
      {useFailedActions().map((action) => (
        <View key={action.id} style={styles.row}>
          <Text variant="name">{actionText(action)}</Text>
          {action.kind === "message" && <Text numberOfLines={4}>{action.payload.body}</Text>}
          <Text variant="small" color="errorText">
            {reasonOf(action)}
          </Text>
          <FailedActionButtons action={action} onTakenBack={openComposer} />
        </View>
      ))}
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 2, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
