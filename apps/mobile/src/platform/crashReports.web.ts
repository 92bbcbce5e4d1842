import type { Ports } from "@pushtalk/client";

/** Crashlytics has no browser library, so a failure stays in this browser's console. */
export const reportFailure: Ports["reportFailure"] = (job, error) => console.warn(`${job} failed`, error);
