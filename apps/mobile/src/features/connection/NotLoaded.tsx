import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useAccount, useConnectionStatus } from "@/client";
import { Button, EmptyState, Loading } from "@/ui";

/** Stands in for data that this device has never had. The client keeps trying by itself. */
export function NotLoaded() {
  const { t } = useTranslation();
  const { connection } = useAccount();
  if (useConnectionStatus() !== "offline") return <Loading />;
  return (
    <EmptyState icon={CloudOff} title={t("common.notLoaded")} message={t("errors.unavailable")}>
      <Button label={t("common.tryAgain")} variant="outline" onPress={() => connection.check()} />
    </EmptyState>
  );
}
