import { button, openTab, shown } from "@pushtalk/testing/app-page";
import { startProxy } from "@pushtalk/testing/proxy";
import { flood, numbered, post, readAll, row, setHidden, write } from "../support/chatting";
import { expect, test } from "../support/fixtures";

const desktop = { viewport: { width: 1280, height: 720 }, isMobile: false, hasTouch: false };
const TALL = `Checklist\n${"item\n".repeat(70)}Done`;

const toLatest = (page) => button(page, /new messages?$|^Jump to latest$/);
const scrollBy = (page, pixels) => page.getByTestId("messages").evaluate((list, by) => (list.scrollTop += by), pixels);

/** Budi is in a second group too, and has read a chat that is longer than the screen. */
async function readChat(crew) {
  const { group, people } = await crew(["Ayu", "Budi", "Citra"]);
  const [ayu, budi, citra] = people;
  await budi.must("POST", "/groups", { name: "Depot", gpsIntervalSec: 10, audioQuality: "standard" });
  const earlier = numbered(40).map((body) => body.replace("Report", "Earlier"));
  await flood([ayu], group, earlier);
  await readAll(budi, group);

  /** The last message that the server holds to be read. */
  async function lastRead() {
    const [{ readSeq }] = (await budi.must("GET", "/groups")).groups;
    const page = await budi.must("GET", `/groups/${group.id}/messages?before=${readSeq + 1}&limit=1`);
    return page.messages[0].body;
  }

  /** Gives the app the time in which it would wrongly mark more. */
  async function expectReadUpTo(page, body) {
    await expect.poll(lastRead).toBe(body);
    await page.waitForTimeout(1000);
    expect(await lastRead()).toBe(body);
  }

  async function expectAtFirstUnread(page) {
    await expect(row(page, "Report 1.")).toBeInViewport({ ratio: 0.9 });
    await expect(toLatest(page)).toBeVisible();
    await expect.poll(lastRead).toMatch(/^Report/);
    await page.waitForTimeout(1000);
    await expect(row(page, "Report 1.")).toBeInViewport({ ratio: 0.9 });
    await expect(row(page, await lastRead())).toBeInViewport({ ratio: 0.9 });
  }

  return { group, ayu, budi, citra, lastRead, expectReadUpTo, expectAtFirstUnread };
}

async function switchTo(page, name) {
  await openTab(page, "Groups");
  await button(page, new RegExp(`^${name}`)).click();
}

test("one message that came in another group is in full view when Chat opens", async ({ crew, open }) => {
  const { group, ayu, budi, expectReadUpTo } = await readChat(crew);
  const page = await open(budi, { tab: "Chat" });
  await expect(row(page, "Earlier 40.")).toBeInViewport();
  await switchTo(page, "Depot");
  await post(ayu, group, ["One more"]);
  await switchTo(page, "Night Shift");
  await expectReadUpTo(page, "Earlier 40.");

  await openTab(page, "Chat");
  await expect(shown(page, "New")).toBeInViewport();
  await expect(row(page, "One more")).toBeInViewport({ ratio: 0.95 });
  await expectReadUpTo(page, "One more");
  await expect(toLatest(page)).toHaveCount(0);
});

for (const [count, layout] of [
  [40, "phone"],
  [40, "desk"],
  [1100, "phone"],
]) {
  test(`with ${count} unread, Chat on a ${layout} opens at the first, and reads as far as it is scrolled`, async ({
    crew,
    open,
  }) => {
    const { group, ayu, budi, citra, lastRead, expectReadUpTo, expectAtFirstUnread } = await readChat(crew);
    await flood([ayu, citra], group, numbered(count));
    const page = await open(budi, layout === "desk" ? desktop : { tab: "Chat" });
    await expectAtFirstUnread(page);
    await expect(shown(page, "New")).toBeInViewport();
    await expect(toLatest(page)).toHaveText(count > 100 ? "99+ new messages" : /^\d\d new messages$/);

    const before = await lastRead();
    await scrollBy(page, 150);
    await expect.poll(lastRead).not.toBe(before);
    await expect(row(page, await lastRead())).toBeInViewport({ ratio: 0.9 });

    await toLatest(page).click();
    await expect(row(page, `Report ${count}.`)).toBeInViewport({ ratio: 0.9 });
    await expectReadUpTo(page, `Report ${count}.`);
    await expect(toLatest(page)).toHaveCount(0);
  });
}

for (const count of [40, 1100]) {
  test(`${count} missed offline with Chat open are shown from the first`, async ({ crew, open, server }) => {
    const { group, ayu, budi, citra, expectAtFirstUnread } = await readChat(crew);
    const link = await startProxy(server.url);
    const page = await open(budi, { tab: "Chat", origin: link.url });
    await expect(row(page, "Earlier 40.")).toBeInViewport();
    link.cut();
    await flood([ayu, citra], group, numbered(count));
    link.restore();
    await expectAtFirstUnread(page);
    await expect(shown(page, "New")).toBeInViewport();
    link.close();
  });
}

test("offline, unread messages that are older than the cache stay unread, and open on return", async ({
  crew,
  open,
  server,
}) => {
  const { group, ayu, budi, expectReadUpTo, expectAtFirstUnread } = await readChat(crew);
  await flood([ayu], group, numbered(300));
  const link = await startProxy(server.url);
  const page = await open(budi, { origin: link.url });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("Report 299.");
  link.cut();
  await openTab(page, "Chat");
  await expect(row(page, "Report 101.")).toBeInViewport();
  await expectReadUpTo(page, "Earlier 40.");
  link.restore();
  await expectAtFirstUnread(page);
  link.close();
});

test("what comes while the app is hidden or on another tab waits, and is shown from the first", async ({
  crew,
  open,
}) => {
  const { group, ayu, budi, lastRead, expectReadUpTo, expectAtFirstUnread } = await readChat(crew);
  const page = await open(budi, { tab: "Chat" });
  await expect(row(page, "Earlier 40.")).toBeInViewport();
  await setHidden(page, true);
  await post(ayu, group, numbered(40));
  await expectReadUpTo(page, "Earlier 40.");
  await setHidden(page, false);
  await expectAtFirstUnread(page);

  await scrollBy(page, 1e6);
  await expect.poll(lastRead).toBe("Report 40.");
  await openTab(page, "Talk");
  await post(ayu, group, numbered(80).slice(40));
  await expectReadUpTo(page, "Report 40.");
  await openTab(page, "Chat");
  await expect(row(page, "Report 41.")).toBeInViewport();
  await expect(shown(page, "New")).toBeInViewport();
  await expect(toLatest(page)).toBeVisible();
});

test("the list follows a conversation, but not while scrolled up, and not past a flood", async ({ crew, open }) => {
  const { group, ayu, budi, lastRead, expectReadUpTo } = await readChat(crew);
  const page = await open(budi, { tab: "Chat" });
  await expect(row(page, "Earlier 40.")).toBeInViewport();
  for (const body of ["Live one", "Live two"]) {
    await post(ayu, group, [body]);
    await expect(row(page, body)).toBeInViewport({ ratio: 0.95 });
    await expectReadUpTo(page, body);
  }

  await scrollBy(page, -60);
  await expect(toLatest(page)).toBeVisible();
  await post(ayu, group, ["Below the edge"]);
  await expect(button(page, "1 new message")).toBeVisible();
  await expectReadUpTo(page, "Live two");
  await scrollBy(page, 1e6);
  await expectReadUpTo(page, "Below the edge");

  await flood([ayu], group, numbered(300));
  await expect(button(page, "99+ new messages")).toBeVisible();
  await expect(row(page, await lastRead())).toBeInViewport();
});

test("a message taller than the screen is shown from its start, and read at its end", async ({ crew, open }) => {
  const { group, ayu, budi, expectReadUpTo } = await readChat(crew);
  const page = await open(budi, { tab: "Chat" });
  await expect(row(page, "Earlier 40.")).toBeInViewport();
  await post(ayu, group, [TALL]);
  await expect(button(page, "1 new message")).toBeVisible();
  await expectReadUpTo(page, "Earlier 40.");
  await expect(row(page, "Earlier 40.")).toBeInViewport();

  await scrollBy(page, 1e6);
  await expectReadUpTo(page, TALL);
  await page.reload();
  await openTab(page, "Chat");
  await expectReadUpTo(page, TALL);
  await expect(row(page, "Checklist")).toBeInViewport();
  await expect(row(page, "Earlier 40.")).not.toBeInViewport();
  await expect(toLatest(page)).toHaveCount(0);
});

test("a search result or a message of one's own leaves the unread above it unread", async ({ crew, open }) => {
  const { group, ayu, budi, lastRead, expectReadUpTo, expectAtFirstUnread } = await readChat(crew);
  await flood([ayu], group, numbered(120).with(89, "The key is under the mat"));
  const page = await open(budi, { tab: "Chat" });
  await expectAtFirstUnread(page);
  const seen = await lastRead();

  await button(page, "Search messages").click();
  await page.getByRole("searchbox").fill("mat");
  await button(page, /under the mat/).click();
  await expect(row(page, "under the mat")).toBeInViewport();
  await expectReadUpTo(page, seen);

  await write(page, "On my way");
  await expect(row(page, "On my way")).toBeInViewport({ ratio: 0.9 });
  await expectReadUpTo(page, seen);

  await button(page, "Go to first unread").click();
  await expect(row(page, seen)).toBeInViewport();
  await expect.poll(lastRead).not.toBe(seen);
  await expect(button(page, "Go to first unread")).toHaveCount(0);
});
