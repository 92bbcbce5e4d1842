import type { GroupId } from "@pushtalk/protocol";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { Button, Notice } from "@/ui";
import { downloadHistory } from "./exportFiles";

/** Lets an admin download the whole history, with acknowledgements, for a spreadsheet. */
export function ExportButton({ groupId }: { groupId: GroupId }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { run, busy, error } = useAction(() => downloadHistory(account, groupId));
  return (
    <>
      <Button label={t("chat.export")} icon={Download} variant="outline" busy={busy} onPress={run} />
      {!!error && <Notice tone="error" message={t("chat.exportFailed", { reason: error })} />}
    </>
  );
}
