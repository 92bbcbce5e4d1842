import { registrationSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { BottomSheet, Button, Notice, showToast } from "@/ui";
import { DisplayNameField } from "./AccountFields";

const schema = registrationSchema.pick({ displayName: true });

interface NameSheetProps {
  visible: boolean;
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ visible, displayName, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { control, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { displayName },
    onSubmit: async (change) => {
      await profile.change(change);
      onClose();
      showToast(t("accounts.nameSaved"));
    },
  });

  return (
    <BottomSheet visible={visible} title={t("accounts.changeName")} onClose={onClose}>
      <DisplayNameField control={control} enterKeyHint="done" onSubmitEditing={submit} />
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("common.save")} busy={busy} onPress={submit} />
    </BottomSheet>
  );
}
