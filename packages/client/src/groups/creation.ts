import { type Group, type NewGroup, newGroupSchema, parseOrRefuse } from "@pushtalk/protocol";
import { bodyOf, isRefusal } from "../connection/api";
import type { AccountContext } from "../context";

const keyOf = ({ name, gpsIntervalSec, audioQuality }: NewGroup) =>
  JSON.stringify([name, gpsIntervalSec, audioQuality]);

/** Gives a function that creates a group. A form that is sent again after a lost answer gets the group that it made. */
export function groupCreator({ api, ports }: AccountContext) {
  /** The `clientId` of each form that has had no group back yet. A changed form is another request. */
  const unanswered = new Map<string, string>();

  return async function create(form: NewGroup): Promise<Group> {
    const settings = parseOrRefuse(newGroupSchema, form);
    const key = keyOf(settings);
    const earlierId = unanswered.get(key);
    const clientId = earlierId ?? ports.newUuid();
    unanswered.set(key, clientId);

    const group = await bodyOf(api.groups.$post({ json: { ...settings, clientId } })).catch((error: unknown) => {
      if (!earlierId || !isRefusal(error, "not_found")) throw error;
    });
    unanswered.delete(key);
    // The group of an earlier try may have been changed or left since, and is then not the one that is asked for.
    return group && (!earlierId || keyOf(group) === key) ? group : create(form);
  };
}
