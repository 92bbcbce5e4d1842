import { readFile } from "node:fs/promises";
import { button, openTab, shown } from "@pushtalk/testing/app-page";
import { numbered, post, readAll, row } from "../support/chatting";
import { expect, test } from "../support/fixtures";

const topOf = async (page, text) => Math.round((await row(page, text).boundingBox()).y);

/** Scrolls to one end of a list until the row is in view. */
const scrollUntil = (list, top, row) =>
  expect(async () => {
    await list.evaluate((element, top) => (element.scrollTop = top), top);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

test("the list keeps its place when older pages load and new messages come", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  await post(people[0], group, numbered(240));
  await readAll(people[1], group);
  const budi = await open(people[1]);
  const held = Promise.withResolvers();
  await budi.route(/before=/, (route) => held.promise.then(() => route.continue()));
  await openTab(budi, "Chat");
  await expect(row(budi, "Report 240.")).toBeInViewport();

  await scrollUntil(budi.getByTestId("messages"), 0, row(budi, "Report 41."));
  const place = await topOf(budi, "Report 45.");
  held.resolve();
  await expect(row(budi, "Report 40.")).toBeInViewport();
  await expect.poll(() => topOf(budi, "Report 45.")).toBe(place);

  await post(people[0], group, ["Fresh one", "Fresh two"]);
  await expect(button(budi, "2 new messages")).toBeVisible();
  expect(await topOf(budi, "Report 45.")).toBe(place);

  await button(budi, "2 new messages").click();
  await expect(row(budi, "Fresh two")).toBeInViewport();
  await expect(shown(budi, "New")).toBeInViewport();
  await post(people[0], group, ["Fresh three"]);
  await expect(row(budi, "Fresh three")).toBeInViewport({ ratio: 0.9 });
});

test("the newest message stays in view when the list loses room", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  await post(people[0], group, numbered(40));
  await readAll(people[1], group);
  const budi = await open(people[1], { tab: "Chat" });
  await expect(row(budi, "Report 40.")).toBeInViewport({ ratio: 0.9 });

  await budi.context().setOffline(true);
  await expect(shown(budi, /You're offline/)).toBeVisible();
  await expect(row(budi, "Report 40.")).toBeInViewport({ ratio: 0.9 });
  await budi.setViewportSize({ width: 390, height: 500 });
  await expect(row(budi, "Report 40.")).toBeInViewport({ ratio: 0.9 });
});

test("search marks its matches, pages, and jumps to an old message in its context", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  await post(people[0], group, numbered(200).with(39, "The Café <b>key</b> is under the mat"));
  await readAll(people[1], group);
  const budi = await open(people[1], { tab: "Chat" });

  await button(budi, "Search messages").click();
  await expect(button(budi, /^Export/)).toHaveCount(0);
  await budi.getByRole("searchbox").fill("report");
  await scrollUntil(budi.getByTestId("results"), 1e6, button(budi, /Report 1\./));
  await budi.getByRole("searchbox").fill("nowhere");
  await expect(shown(budi, "No messages found")).toBeVisible();
  await budi.getByRole("searchbox").fill("CAFE ke");
  await expect(budi.getByTestId("match")).toHaveText(["Café", "ke"]);

  await button(budi, /under the mat/).click();
  await expect(row(budi, "under the mat").getByTestId("highlight")).toBeInViewport();
  for (const neighbour of ["Report 39.", "Report 41."]) await expect(row(budi, neighbour)).toBeInViewport();

  await button(budi, "Jump to latest").click();
  await expect(row(budi, "Report 200.")).toBeInViewport();
  await expect(button(budi, "Jump to latest")).toHaveCount(0);
});

test("from an old message, scrolling down leads back to the live chat", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  const [first] = await post(people[0], group, ["The question", ...numbered(150)]);
  await post(people[0], group, ["The answer"], { replyToId: first.id });
  await readAll(people[1], group);
  const budi = await open(people[1], { tab: "Chat" });

  await button(budi, /The question/).click();
  await expect(row(budi, "Report 1.")).toBeInViewport();
  await expect(button(budi, "Jump to latest")).toBeVisible();
  await scrollUntil(budi.getByTestId("messages"), 1e6, row(budi, "The answer"));
  await expect(button(budi, "Jump to latest")).toHaveCount(0);
  await post(people[0], group, ["Live again"]);
  await expect(row(budi, "Live again")).toBeInViewport();
});

test("an admin downloads the history for a spreadsheet", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  await post(people[1], group, ["=1+1", "Siap 🚚"]);
  const ayu = await open(people[0]);

  await button(ayu, "Settings of Night Shift").click();
  const [download] = await Promise.all([ayu.waitForEvent("download"), button(ayu, "Export history as CSV").click()]);
  expect(download.suggestedFilename()).toMatch(/^push-talk-history-[\d-]+\.csv$/);
  const csv = await readFile(await download.path(), "utf8");
  expect(csv).toMatch(/^\ufeff.*'=1\+1.*Siap 🚚/s);
});
