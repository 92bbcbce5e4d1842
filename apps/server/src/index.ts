export type { Api } from "./http/app";
export { type RunningServer, startServer } from "./server";
export { readSettings, type Settings } from "./settings";
export { exitWithReason } from "./start-failure";
