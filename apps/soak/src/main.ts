import { join } from "node:path";
import { runFolder } from "@pushtalk/bench/run-folder";

await runFolder(join(import.meta.dir, "scenarios"));
