import { createNanoEvents } from "nanoevents";
import type { AccountContext } from "../../context";
import type { Decoder, Encoder } from "../../ports";

export type Codec = ReturnType<typeof createCodec>;

/** Loads the codec beside the first screen, not before it. After a failure it tries again at each connect and press. */
export function createCodec({ ports, connection }: AccountContext) {
  const { codec } = ports.audio;
  const events = createNanoEvents<{ loaded(): void }>();
  let loading: Promise<{ encoder: Encoder; decoder: Decoder }> | undefined;
  let decoder: Decoder | undefined;

  function load() {
    loading ??= Promise.all([codec.openEncoder(), codec.openDecoder()]).then(
      ([encoder, opened]) => {
        decoder = opened;
        events.emit("loaded");
        return { encoder, decoder: opened };
      },
      (error: unknown) => {
        loading = undefined;
        throw error;
      },
    );
    return loading;
  }

  const preload = () => void load().catch((error: unknown) => ports.reportFailure("audio", error));
  connection.onOpen(preload);
  preload();

  return { load, decoderIfLoaded: () => decoder, onLoaded: (listener: () => void) => events.on("loaded", listener) };
}
