import type { Ports } from "@pushtalk/client";
import { Refusal } from "@pushtalk/protocol";
import { TurboModuleRegistry } from "react-native";

type Crashlytics = typeof import("@react-native-firebase/crashlytics");

const framePattern = /^\s+at .+(:\d+:\d+|\(native\))\)?$/;

/** An error's message may quote a chat message, a position or a token, so only its kind and its frames are kept. */
function withoutContent(job: string, error: unknown) {
  const kind = error instanceof Refusal ? error.code : error instanceof Error ? error.name : typeof error;
  const trace = error instanceof Error ? (error.stack ?? "").replace(error.message, "") : "";
  const report = new Error(`${job}: ${kind}`);
  report.stack = [String(report), ...trace.split("\n").filter((line) => framePattern.test(line))].join("\n");
  return report;
}

export const reportFailure: Ports["reportFailure"] = (job, error) => {
  // A build without Firebase's config files lacks the native module, and the library throws without it.
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return console.warn(`${job} failed`, error);
  const { getCrashlytics, recordError }: Crashlytics = require("@react-native-firebase/crashlytics");
  const report = withoutContent(job, error);
  recordError(getCrashlytics(), report, report.message);
};
