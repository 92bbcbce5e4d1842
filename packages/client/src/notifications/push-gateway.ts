import { createNanoEvents } from "nanoevents";
import type { Profile } from "../auth/profile";
import type { AccountContext } from "../context";
import type { Alert } from "../ports";
import { type AlertSources, watchForAlerts } from "./alert-rules";

/** The app hears of things worth a notification through this. A push vendor could take the socket's place behind it. */
export interface PushGateway {
  register(token: string): void;
  onReceive(handler: (alert: Alert) => void): void;
  unregister(): void;
}

/** Delivers the alerts that arrive over the open socket. It needs no token, and only stores one that it is given. */
export async function openSocketGateway(
  context: AccountContext,
  profile: Profile,
  sources: AlertSources,
): Promise<PushGateway> {
  const emitter = createNanoEvents<{ alert(alert: Alert): void }>();
  await watchForAlerts(context, sources, (alert) => emitter.emit("alert", alert));

  return {
    register: (pushToken) =>
      void profile.change({ pushToken }).catch((error: unknown) => context.ports.reportFailure("sync", error)),
    onReceive: (handler) => void emitter.on("alert", handler),
    // The server clears the token at logout, so only the handlers are removed here.
    unregister: () => void (emitter.events = {}),
  };
}
