export type { Api } from "./app";
export { type RunningServer, startServer } from "./server";
export { readSettings, type Settings } from "./foundation/settings";
export { exitWithReason } from "./start-failure";
