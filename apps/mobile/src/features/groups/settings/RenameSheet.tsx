import { type Group, newGroupSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { BottomSheet, Button, Notice } from "@/ui";
import { GroupNameField } from "../GroupNameField";

const schema = newGroupSchema.pick({ name: true });

interface RenameSheetProps {
  group: Group;
  visible: boolean;
  onClose: () => void;
}

export function RenameSheet({ group, visible, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const { control, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { name: group.name },
    onSubmit: (change) => groups.changeSettings(group.id, change).then(onClose),
  });

  return (
    <BottomSheet visible={visible} title={t("groups.rename")} onClose={onClose}>
      <GroupNameField control={control} onSubmitEditing={submit} />
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("common.save")} busy={busy} onPress={submit} />
    </BottomSheet>
  );
}
