import Siren from "lucide-react-native/icons/siren";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount, useConnectionStatus } from "@/client";
import { ConfirmSheet } from "@/ui";
import { CornerButton } from "./CornerButton";

/** Two taps in different places, so that a pocket or a glove cannot raise one. */
export function EmergencyButton() {
  const { t } = useTranslation();
  const { button } = useAccount().talk;
  const online = useConnectionStatus() === "online";
  const [asking, setAsking] = useState(false);
  return (
    <>
      <CornerButton
        icon={Siren}
        label={t("talk.emergency")}
        color="errorText"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("talk.emergency")}
        message={t("talk.emergencyWarning")}
        confirmLabel={t("talk.emergencyConfirm")}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          button.raiseEmergency();
        }}
      />
    </>
  );
}
