import type { ReplayResult } from "@pushtalk/client";
import { i18n } from "@/i18n";
import { showToast } from "@/ui";

/** Says why talks that the user asked for did not play, if any did not. */
export function showReplayFailure(results: ReplayResult[]) {
  const failure = (["offline", "gone"] as const).find((result) => results.includes(result));
  if (failure) showToast(i18n.t(`playback.${failure}`, { count: results.filter((one) => one === failure).length }));
}
