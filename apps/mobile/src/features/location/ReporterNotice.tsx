import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { Button, Notice, space } from "@/ui";
import { useSharing } from "./useSharing";

/** Says that another of the user's devices places their marker, and offers to take over if this one can. */
export function ReporterNotice() {
  const { t } = useTranslation();
  const { reporter } = useAccount().location;
  const { count, isFromOtherDevice, mayReport } = useSharing();
  const takeOver = useAction(reporter.takeOver);

  if (!isFromOtherDevice || count === 0) return null;
  return (
    <View style={styles.frame}>
      <Notice message={t("location.fromOtherDevice")}>
        {mayReport && (
          <Button label={t("location.takeOver")} busy={takeOver.busy} onPress={takeOver.run} style={styles.button} />
        )}
      </Notice>
      {takeOver.error && <Notice tone="error" message={takeOver.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, padding: space.sm },
  button: { paddingVertical: space.sm },
});
