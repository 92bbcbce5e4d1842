import { type Group, newGroupSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { FormField } from "@/forms/FormField";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { BottomSheet, Button, Notice } from "@/ui";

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
      <FormField
        control={control}
        name="name"
        label={t("groups.name")}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("common.save")} busy={busy} onPress={submit} />
    </BottomSheet>
  );
}
