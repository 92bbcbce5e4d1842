import { credentialsSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useSignedIn } from "@/client";
import { Form } from "@/forms/Form";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { ConfirmSheet, showToast } from "@/ui";
import { PasswordField } from "./AccountFields";

const schema = credentialsSchema.pick({ password: true });

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const auth = useSignedIn();
  const { control, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { password: "" },
    onSubmit: async ({ password }) => {
      await auth.deleteAccount(password);
      showToast(t("accounts.deleted"));
    },
    refusals: {
      forbidden: { text: "accounts.wrongPassword", field: "password" },
      last_admin: { text: "accounts.lastAdmin" },
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t("accounts.deleteQuestion")}
      message={t("accounts.deleteWarning")}
      confirmLabel={t("accounts.delete")}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <Form>
        <PasswordField
          control={control}
          name="password"
          label={t("accounts.password")}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </Form>
    </ConfirmSheet>
  );
}
