import { type BrowserContextOptions, test as base, expect, type Page } from "@playwright/test";
import type { Group, NewGroup } from "@pushtalk/protocol";
import { openTab, type Tab } from "@pushtalk/testing/app-page";
import { installAudioTap, startTappableServer } from "@pushtalk/testing/audio-tap";
import { PHONE, signedInStorage } from "@pushtalk/testing/browser";
import { formCrew, type Person } from "@pushtalk/testing/people";
import type { ServerProcess } from "@pushtalk/testing/server-process";

interface OpenOptions extends BrowserContextOptions {
  tab?: Tab;
  /** Another way to the server, such as a faulty link. */
  origin?: string;
  /** Records the page's sound, for `audioOf`. */
  tapped?: boolean;
}

interface TestFixtures {
  /** Opens the app on a device of its own: signed in as this person, or freshly installed. */
  open: (person?: Person, options?: OpenOptions) => Promise<Page>;
  /** A new group of new people, made through the API. The first is its admin. */
  crew: (names: string[], settings?: Partial<NewGroup>) => Promise<{ group: Group; people: Person[] }>;
}

interface WorkerFixtures {
  /** A worker's tests share it, one after another. Each makes its own people. */
  server: ServerProcess;
}

const isForeign = (url: URL, origin: string) =>
  /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(origin).host;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startTappableServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  crew: ({ server }, use) => use((names, settings) => formCrew(server, names, settings)),

  /** Fails the test on an uncaught error, a breach of the content policy, or a request to another host. */
  async open({ server, browser }, use) {
    await using contexts = new AsyncDisposableStack();
    const faults: string[] = [];

    await use(async (person, { tab, origin = server.url, tapped, ...options } = {}) => {
      const storageState = person && (await signedInStorage(person, origin));
      const context = contexts.use(await browser.newContext({ ...PHONE, storageState, ...options }));
      const checkHost = (url: string) => isForeign(new URL(url), origin) && faults.push(`Request to ${url}`);
      context.on("weberror", (event) => faults.push(event.error().stack || String(event.error())));
      context.on("console", (line) => /Content Security Policy/i.test(line.text()) && faults.push(line.text()));
      context.on("request", (request) => checkHost(request.url()));
      context.on("page", (page) => page.on("websocket", (socket) => checkHost(socket.url())));
      if (tapped) await installAudioTap(context);

      const page = await context.newPage();
      await page.goto(origin);
      if (tab) await openTab(page, tab);
      return page;
    });

    expect(faults).toEqual([]);
  },
});

export { expect };
