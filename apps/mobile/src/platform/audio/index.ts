import type { AudioPorts } from "@pushtalk/client";
import { claimAmongTabs } from "./claimAmongTabs";
import { microphone } from "./microphone";
import { recordings } from "./recordings";
import { speaker } from "./speaker";
import { vibrate } from "./vibrate";

// In a browser the codec is a large file, which must not hold up the first screen.
const codec: AudioPorts["codec"] = {
  openEncoder: async () => (await import("@pushtalk/opus")).openEncoder(),
  openDecoder: async () => (await import("@pushtalk/opus")).openDecoder(),
};

export const audioPorts: AudioPorts = { microphone, speaker, recordings, vibrate, claimAmongTabs, codec };
