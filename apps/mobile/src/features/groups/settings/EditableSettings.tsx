import type { Group, GroupChange } from "@pushtalk/protocol";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { Icon, ListRow, Notice, space, SwitchRow, themedStyles } from "@/ui";
import { AudioQualityChoice, GpsIntervalChoice } from "../GroupChoices";
import { RenameSheet } from "./RenameSheet";

/** Each choice is shown and saved at once, and is undone if the server does not accept it. */
export function EditableSettings({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { groups } = useAccount();
  const [renaming, setRenaming] = useState(false);
  const [unsaved, setUnsaved] = useState<GroupChange[]>([]);
  const save = useAction(async (change: GroupChange) => {
    setUnsaved((changes) => [...changes, change]);
    await groups
      .changeSettings(group.id, change)
      .finally(() => setUnsaved((changes) => changes.filter((other) => other !== change)));
  });
  const shown: Group = Object.assign({}, group, ...unsaved);

  return (
    <>
      <ListRow
        title={t("groups.name")}
        subtitle={group.name}
        trailing={<Icon glyph={Pencil} />}
        onPress={() => setRenaming(true)}
      />
      <View style={styles.choices}>
        <GpsIntervalChoice value={shown.gpsIntervalSec} onChange={(gpsIntervalSec) => save.run({ gpsIntervalSec })} />
        <AudioQualityChoice value={shown.audioQuality} onChange={(audioQuality) => save.run({ audioQuality })} />
        {!!save.error && <Notice tone="error" message={t("groups.notSaved", { reason: save.error })} />}
      </View>
      <SwitchRow
        label={t("groups.allowEmergency")}
        hint={t("groups.allowEmergencyHint")}
        value={shown.allowEmergency}
        onChange={(allowEmergency) => save.run({ allowEmergency })}
      />
      <RenameSheet key={group.name} group={group} visible={renaming} onClose={() => setRenaming(false)} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: {
    gap: space.lg,
    padding: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
