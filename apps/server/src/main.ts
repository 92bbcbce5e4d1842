import { sep } from "node:path";
import { readSettings } from "./foundation/settings";
import { startServer } from "./server";
import { exitWithReason } from "./start-failure";

try {
  const server = await startServer(readSettings(process.env));
  console.log(`Push Talk is running at ${server.url}`);
  if (server.context.settings.dataDir.split(sep).includes("~")) {
    server.context.log.warn(
      { dataDir: server.context.settings.dataDir },
      "the data is in a folder named ~, which is not the home folder; to change that, stop the server and move it",
    );
  }
  let stopping: Promise<never> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
} catch (error) {
  exitWithReason(error);
}
