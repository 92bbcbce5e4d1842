import { canRegenerateCode, type Group } from "@pushtalk/protocol";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { Button, space } from "@/ui";
import { GroupCode } from "../GroupCode";
import { ConfirmAction } from "./ConfirmAction";

export function CodeSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.section}>
      <GroupCode group={group} />
      {canRegenerateCode(group) && (
        <Button variant="link" icon={RefreshCw} label={t("groups.regenerate")} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmAction
          question="regenerate"
          name={group.name}
          action={() => groups.regenerateCode(group.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: space.lg, paddingTop: space.lg } });
