import { canDeleteGroup, type Group } from "@pushtalk/protocol";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, ListRow, space } from "@/ui";
import { useKnowingExit } from "../useLostGroups";
import { ConfirmAction } from "./ConfirmAction";

const glyphs = { leave: LogOut, delete: Trash };
type Way = keyof typeof glyphs;

export function LeaveOrDeleteSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Way>();
  const ways: Way[] = canDeleteGroup(group) ? ["leave", "delete"] : ["leave"];
  return (
    <View style={styles.section}>
      {ways.map((way) => (
        <ListRow
          key={way}
          title={t(`groups.${way}`)}
          titleColor="errorText"
          leading={<Icon glyph={glyphs[way]} color="errorText" />}
          onPress={() => setAsked(way)}
        />
      ))}
      {asked && <ConfirmExit group={group} way={asked} onClose={() => setAsked(undefined)} />}
    </View>
  );
}

function ConfirmExit({ group, way, onClose }: { group: Group; way: Way; onClose: () => void }) {
  const exit = useKnowingExit(group.id, way);
  return <ConfirmAction question={way} name={group.name} action={exit} onClose={onClose} />;
}

const styles = StyleSheet.create({ section: { marginTop: space.xl } });
