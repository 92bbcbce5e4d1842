import { groupCodeSchema } from "@pushtalk/protocol";
import { type RouteProp, useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { z } from "zod";
import { useAccount } from "@/client";
import { VerifiedOnly } from "@/features/accounts/VerifiedOnly";
import { FormField } from "@/forms/FormField";
import { useSchemaForm } from "@/forms/useSchemaForm";
import type { StackRoutes } from "@/navigation/routes";
import { Button, FormScreen, Notice, space, typography } from "@/ui";
import { useOpenGroup } from "./useOpenGroup";

const schema = z.object({ code: groupCodeSchema });

export function JoinGroupScreen({ route }: { route: RouteProp<StackRoutes, "JoinGroup"> }) {
  const linkedCode = route.params?.code ?? "";
  return <JoinForm key={linkedCode} linkedCode={linkedCode} />;
}

function JoinForm({ linkedCode }: { linkedCode: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups } = useAccount();
  const openGroup = useOpenGroup();
  const { control, submit, busy, error } = useSchemaForm({
    schema,
    defaults: { code: linkedCode },
    onSubmit: async ({ code }) => openGroup((await groups.join(code)).id),
    refusals: { not_found: { text: "groups.wrongCode", field: "code" }, forbidden: { text: "groups.wasRemoved" } },
  });

  return (
    <FormScreen title={t("groups.join")} onBack={navigation.goBack}>
      <VerifiedOnly>
        <FormField
          control={control}
          name="code"
          label={t("groups.code")}
          hint={t("groups.joinHint")}
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="go"
          maxFontSizeMultiplier={1.3}
          onSubmitEditing={submit}
          style={styles.code}
        />
        <Notice icon={MapPin} message={t("groups.joinSharesLocation")} />
        {!!error && <Notice tone="error" message={error} />}
        <Button label={t("groups.join")} busy={busy} onPress={submit} />
      </VerifiedOnly>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // On phones the keypad itself types capitals.
  code: {
    ...typography.code,
    paddingVertical: space.md,
    textAlign: "center",
    textTransform: Platform.select({ web: "uppercase" }),
  },
});
