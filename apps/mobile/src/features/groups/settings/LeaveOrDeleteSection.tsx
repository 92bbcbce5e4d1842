import { canDeleteGroup, type Group } from "@pushtalk/protocol";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, ListRow, space } from "@/ui";
import { useExitGroup } from "../useLostGroups";
import { ConfirmAction } from "./ConfirmAction";

const glyphs = { leave: LogOut, delete: Trash };
type ExitKind = keyof typeof glyphs;

export function LeaveOrDeleteSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<ExitKind>();
  const kinds: ExitKind[] = canDeleteGroup(group) ? ["leave", "delete"] : ["leave"];
  return (
    <View style={styles.section}>
      {kinds.map((kind) => (
        <ListRow
          key={kind}
          title={t(`groups.${kind}`)}
          titleColor="errorText"
          leading={<Icon glyph={glyphs[kind]} color="errorText" />}
          onPress={() => setAsked(kind)}
        />
      ))}
      {asked && <ConfirmExit group={group} kind={asked} onClose={() => setAsked(undefined)} />}
    </View>
  );
}

function ConfirmExit({ group, kind, onClose }: { group: Group; kind: ExitKind; onClose: () => void }) {
  const exit = useExitGroup(group.id, kind);
  return <ConfirmAction question={kind} name={group.name} action={exit} onClose={onClose} />;
}

const styles = StyleSheet.create({ section: { marginTop: space.xl } });
