import type { Context } from "../foundation/context";
import { inBackground } from "../foundation/timers";
import { appendSystemLine } from "../messages/counter";
import { messageWritten } from "../messages/events";
import { emergencyRaised } from "./events";

/** Leaves a line in the chat for each emergency. The talk does not wait for the database. */
export function noteEmergenciesInChat(context: Context<"db" | "clock" | "log" | "events">) {
  const { events } = context;
  events.subscribe(emergencyRaised, ({ speakerId, talk }) => {
    const written = appendSystemLine(context, talk.groupId, { key: "emergency", actorId: speakerId });
    void inBackground(
      context,
      "note emergency",
      written.then((line) => events.publish(messageWritten, line)),
    );
  });
}
