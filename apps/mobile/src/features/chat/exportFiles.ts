import type { Account, Client } from "@pushtalk/client";
import type { GroupId } from "@pushtalk/protocol";
import { format } from "date-fns/format";
import { reportFailure } from "@/platform/crashReports";
import { downloadCsv, eraseDownloads } from "@/platform/download";

let untilLogout = new AbortController();

export const downloadHistory = (account: Account, groupId: GroupId) =>
  downloadCsv({
    ...account.exportRequest(groupId),
    fileName: `push-talk-history-${format(Date.now(), "yyyy-MM-dd")}.csv`,
    signal: untilLogout.signal,
  });

/** Deletes exported files whenever the login ends. They are also deleted at each start, in case the app crashed. */
export function eraseExportsAtLogout(client: Client) {
  function erase() {
    untilLogout.abort();
    untilLogout = new AbortController();
    try {
      eraseDownloads();
    } catch (error) {
      reportFailure("storage", error);
    }
  }

  erase();
  client.auth.subscribe(({ phase }) => phase !== "signedIn" && erase());
}
