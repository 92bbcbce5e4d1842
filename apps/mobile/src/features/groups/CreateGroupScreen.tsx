import { audioQualitySchema, GPS_INTERVALS_SEC, newGroupSchema, type Group } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { VerifiedOnly } from "@/features/accounts/VerifiedOnly";
import { FormField } from "@/forms/FormField";
import { useSchemaForm } from "@/forms/useSchemaForm";
import { useFormat } from "@/i18n/useFormat";
import { Button, Choice, FormScreen, Notice } from "@/ui";
import { CreatedGroup } from "./CreatedGroup";

export function CreateGroupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [created, setCreated] = useState<Group>();
  return (
    <FormScreen title={t(created ? "groups.created" : "groups.create")} onBack={navigation.goBack}>
      <VerifiedOnly>
        {created ? <CreatedGroup group={created} /> : <NewGroupForm onCreated={setCreated} />}
      </VerifiedOnly>
    </FormScreen>
  );
}

function NewGroupForm({ onCreated }: { onCreated: (group: Group) => void }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const { groups } = useAccount();
  const { control, submit, busy, error } = useSchemaForm({
    schema: newGroupSchema,
    defaults: { name: "", gpsIntervalSec: 30, audioQuality: "standard" },
    onSubmit: async (group) => onCreated(await groups.create(group)),
  });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("groups.name")}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <Controller
        control={control}
        name="gpsIntervalSec"
        render={({ field }) => (
          <Choice
            label={t("groups.gpsInterval")}
            hint={t("groups.gpsIntervalHint")}
            options={GPS_INTERVALS_SEC.map((value) => ({ value, label: duration(value) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="audioQuality"
        render={({ field }) => (
          <Choice
            label={t("groups.audioQuality")}
            hint={t("groups.audioQualityHint")}
            options={audioQualitySchema.options.map((value) => ({ value, label: t(`groups.quality_${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!!error && <Notice tone="error" message={error} />}
      <Button label={t("groups.create")} busy={busy} onPress={submit} />
    </>
  );
}
