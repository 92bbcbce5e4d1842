import type { Devices } from "../devices/devices";
import type { Context } from "../foundation/context";
import { releaseListenersAtEnd } from "./broadcast-listeners";
import { noteEmergenciesInChat } from "./emergency-line";
import { createFloors, type Floors } from "./floors";
import { createHeardByWriter, type HeardByWriter } from "./heard-by";
import { createHeldAudio, type HeldAudio } from "./held-audio";

/** The parts of talk that keep state while the server runs. */
export interface TalkContext extends Context {
  devices: Devices;
  floors: Floors;
  heldAudio: HeldAudio;
  heardBy: HeardByWriter;
}

export function startTalk(context: Context, devices: Devices): TalkContext {
  const heldAudio = createHeldAudio(context);
  const floors = createFloors(context, devices, heldAudio);
  releaseListenersAtEnd(context, devices);
  noteEmergenciesInChat(context);
  return { ...context, devices, floors, heldAudio, heardBy: createHeardByWriter(context) };
}
