import { loginsEnded } from "../accounts/events";
import type { Context } from "../foundation/context";
import { membershipChanged, membershipEnded } from "../memberships/events";
import { reportingEnded } from "./reporter";
import { hideMarker } from "./service";

/** Takes a person's marker off the maps when they stop sharing, leave the group or log out. */
export function hideMarkersWhenDue(context: Context<"db" | "clock" | "events">) {
  const { events } = context;
  events.subscribe(
    membershipChanged,
    ({ groupId, userId, change }) => change?.sharingLocation === false && hideMarker(context, groupId, userId),
  );
  events.subscribe(membershipEnded, ({ groupId, userId }) => hideMarker(context, groupId, userId));
  events.subscribe(loginsEnded, ({ userId }) => reportingEnded(context, userId));
}
