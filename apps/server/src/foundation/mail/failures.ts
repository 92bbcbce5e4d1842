const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 5 * 60_000;
const GIVE_UP_AFTER_MS = 24 * 60 * 60_000;

/**
 * These RFC 3463 statuses concern the recipient's address or mailbox, or the mail itself. 5.1.7 and 5.1.8 are the
 * sender's.
 */
const STATUS_OF_THIS_MAIL = /^5\.(1\.([1-46]|10)|2\.[1-4]|3\.4|6\.\d+)$/;

/**
 * The steps at which a refusal can concern this mail alone, with the codes of RFC 5321 that then say so, and the
 * statuses that add nothing to them. A policy that refuses a recipient is about our right to relay, while one that
 * refuses the data is a filter's verdict on the mail. 552 to a recipient counts as 452 (section 4.5.3.1.10).
 */
const REFUSALS: Record<string, { codes: number[]; vagueStatus: RegExp }> = {
  "RCPT TO": { codes: [501, 550, 551, 553, 556], vagueStatus: /^5\.0\.0$/ },
  DATA: { codes: [550, 551, 552, 553, 554], vagueStatus: /^5\.(0\.0|7\.[01])$/ },
};

/** Some servers use the same codes for our own wrong settings, and only the reply's text tells the two apart. */
const WORDS_OF_OUR_SETTINGS = /relay|rcpthosts|authenticat|sender|not verified|quota/i;

interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
}

/** The step and the codes of a failure. Its words are left out, since they may repeat the address or the link. */
export function smtpReplyOf(error: unknown) {
  const { command, response = "", responseCode } = error as SmtpError;
  return { command, code: responseCode, status: /^\d{3}[ -]([245]\.\d{1,3}\.\d{1,3})\b/.exec(response)?.[1] };
}

/**
 * Only a refusal of this mail itself is permanent. Anything else is an outage or a wrong setting, which can be fixed.
 */
function isPermanentFailure(error: unknown) {
  const { command = "", code = 0, status } = smtpReplyOf(error);
  const refusal = REFUSALS[command];
  if (!refusal || code < 500) return false;
  if (status && !refusal.vagueStatus.test(status)) return STATUS_OF_THIS_MAIL.test(status);
  return refusal.codes.includes(code) && !WORDS_OF_OUR_SETTINGS.test((error as SmtpError).response ?? "");
}

export type NextStep = { retryInMs: number } | { giveUp: "refused" | "expired" };

/** Decides what to do with a mail that has just failed, after `failures` earlier failures. */
export function nextStepAfter(error: unknown, { failures, ageMs }: { failures: number; ageMs: number }): NextStep {
  if (isPermanentFailure(error)) return { giveUp: "refused" };
  if (ageMs >= GIVE_UP_AFTER_MS) return { giveUp: "expired" };
  return { retryInMs: Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) };
}
