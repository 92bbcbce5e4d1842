import { expect, test } from "bun:test";
import { nextStepAfter } from "./failures";

const DAY_MS = 24 * 3_600_000;
const failure = (command, response) => ({ command, response, responseCode: Number.parseInt(response) });
const firstStepAfter = (error) => nextStepAfter(error, { failures: 0, ageMs: 0 });

test.each([
  ["RCPT TO", "550 5.1.1 User unknown"],
  ["RCPT TO", "550-5.1.1 No such account\n550 5.1.1 Check the address"],
  ["RCPT TO", "550 5.1.1 User unknown in relay recipient table"],
  ["RCPT TO", "501 5.1.3 Bad recipient address syntax"],
  ["RCPT TO", "556 5.1.10 The domain takes no mail"],
  ["RCPT TO", "550 5.2.1 Mailbox disabled"],
  ["RCPT TO", "550 No such user"],
  ["RCPT TO", "553 5.0.0 Mailbox name not allowed"],
  ["DATA", "554 5.7.1 Rejected as spam"],
  ["DATA", "554 5.6.0 Bad content"],
  ["DATA", "552 5.3.4 Too big"],
  ["DATA", "554 Transaction failed"],
])("%s answered with %j is final", (command, response) => {
  expect(firstStepAfter(failure(command, response))).toEqual({ giveUp: "refused" });
});

test.each([
  ["CONN", "554 No service here"],
  ["AUTH PLAIN", "535 5.7.8 Bad credentials"],
  ["MAIL FROM", "550 5.1.1 Unknown"],
  ["RCPT TO", "554 5.7.1 Relay access denied"],
  ["RCPT TO", "550 5.7.1 Client host rejected"],
  ["RCPT TO", "550 relay not permitted"],
  ["RCPT TO", "530 Must issue STARTTLS first"],
  ["RCPT TO", "553 5.1.8 Domain not found"],
  ["RCPT TO", "550 5.1.0 Address rejected"],
  ["RCPT TO", "504 5.5.2 Helo command rejected"],
  ["RCPT TO", "552 Too many recipients"],
  ["RCPT TO", "450 4.2.1 Greylisted"],
  ["DATA", "451 4.3.0 Try later"],
  ["DATA", "550 5.4.5 Daily limit exceeded"],
  ["DATA", "550 5.7.26 No valid SPF or DKIM"],
  ["DATA", "554 Email address is not verified"],
  ["CONN", undefined],
])("%s answered with %j is retried", (command, response) => {
  expect(firstStepAfter(failure(command, response))).toEqual({ retryInMs: 5_000 });
});

test("retries come at most 5 minutes apart, and end after a day", () => {
  const outage = new Error("Connection refused");
  expect(nextStepAfter(outage, { failures: 2_000, ageMs: DAY_MS - 1 })).toEqual({ retryInMs: 300_000 });
  expect(nextStepAfter(outage, { failures: 1, ageMs: DAY_MS })).toEqual({ giveUp: "expired" });
});
