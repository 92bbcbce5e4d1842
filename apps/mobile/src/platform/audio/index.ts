import type { AudioPorts } from "@pushtalk/client";
import { openDecoder, openEncoder } from "@pushtalk/opus";
import { microphone } from "./microphone";
import { recordings } from "./recordings";
import { speaker } from "./speaker";
import { vibrate } from "./vibrate";

export const audioPorts: AudioPorts = { microphone, speaker, recordings, vibrate, codec: { openEncoder, openDecoder } };
