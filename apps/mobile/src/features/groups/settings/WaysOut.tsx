import type { Group } from "@pushtalk/protocol";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { Icon, ListRow, space } from "@/ui";
import { leaveKnowingly } from "../useLostGroups";
import { ConfirmAction } from "./ConfirmAction";

const glyphs = { leave: LogOut, delete: Trash };
type Way = keyof typeof glyphs;

export function WaysOut({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const [asked, setAsked] = useState<Way>();
  const ways: Way[] = group.role === "admin" ? ["leave", "delete"] : ["leave"];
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
      {asked && (
        <ConfirmAction
          question={asked}
          name={group.name}
          action={() => leaveKnowingly(group.id, () => groups[asked](group.id))}
          onClose={() => setAsked(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.xl } });
