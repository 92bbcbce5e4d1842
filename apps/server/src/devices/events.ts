import { defineEvent } from "../foundation/events";
import type { DeviceSocket, DeviceState } from "./state";

export const deviceConnected = defineEvent<DeviceSocket>("deviceConnected");

/** A socket opened, closed or changed what it follows. It has no state before it opens or after it closes. */
export const deviceChanged = defineEvent<{ before?: DeviceState; after?: DeviceState }>("deviceChanged");
