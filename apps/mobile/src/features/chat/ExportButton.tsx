import type { GroupId } from "@pushtalk/protocol";
import { format } from "date-fns/format";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { downloadCsv } from "@/platform/download";
import { Button, Notice } from "@/ui";

/** For admins: the whole history, with acknowledgements, for a spreadsheet. */
export function ExportButton({ groupId }: { groupId: GroupId }) {
  const { t } = useTranslation();
  const { exportRequest } = useAccount();
  const { run, busy, error } = useAction(() =>
    downloadCsv({ ...exportRequest(groupId), fileName: `push-talk-history-${format(Date.now(), "yyyy-MM-dd")}.csv` }),
  );
  return (
    <>
      <Button label={t("chat.export")} icon={Download} variant="outline" busy={busy} onPress={run} />
      {!!error && <Notice tone="error" message={error} />}
    </>
  );
}
