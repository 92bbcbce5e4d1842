import { useTranslation } from "react-i18next";
import { Screen } from "@/ui";

export function TalkScreen() {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Talk")}>{null}</Screen>;
}
