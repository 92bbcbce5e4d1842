export type { OpusDecoder, OpusEncoder } from "./codec";
// Metro picks open.native.ts for iOS and Android, which keeps the WebAssembly out of their bundles.
export { openDecoder, openEncoder } from "./open";
