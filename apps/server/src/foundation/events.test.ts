import { expect, mock, test } from "bun:test";
import { createEventBus, defineEvent } from "./events";

test("subscribers run one after the other, and one that fails is logged and stops no other", async () => {
  const log = { error: mock() };
  const events = createEventBus(log);
  const [rang, other] = [defineEvent<string>("rang"), defineEvent("other")];
  const heard = [];
  events.subscribe(rang, (bell) => Bun.sleep(5).then(() => heard.push(`slow ${bell}`)));
  events.subscribe(rang, () => Promise.reject(new Error("a fault")));
  events.subscribe(rang, (bell) => heard.push(`last ${bell}`));
  events.subscribe(other, () => heard.push("other"));

  await events.publish(rang, "bell");
  expect(heard).toEqual(["slow bell", "last bell"]);
  expect(log.error.mock.calls).toMatchObject([[{ event: "rang" }, "subscriber failed"]]);
});
