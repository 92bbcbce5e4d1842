import { startServer } from "./server";
import { readSettings } from "./settings";

try {
  const server = await startServer(readSettings(process.env));
  console.log(`Push Talk is running at ${server.url}`);
  let stopping: Promise<never> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
} catch (error) {
  console.error(`Push Talk cannot start. ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
