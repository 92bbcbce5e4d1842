import { afterAll, afterEach, beforeAll, setDefaultTimeout } from "bun:test";
import { openDevice } from "./device";
import { startProxy } from "./proxy";
import { startTestServer, type TestServer } from "./server";

const TEST_TIMEOUT_MS = 60_000;

/** Starts one server for all the tests of a file. Each test makes its own people. */
export function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  setDefaultTimeout(TEST_TIMEOUT_MS);
  const server = {} as TestServer;
  beforeAll(async () =>
    Object.defineProperties(server, Object.getOwnPropertyDescriptors(await startTestServer(options))),
  );
  afterAll(() => server.stop());
  return server;
}

/**
 * Gives a function that opens a person's device behind a proxy of its own, so that a test can break its network. All
 * devices close after each test.
 */
export function devicesForTests(server: Pick<TestServer, "url">) {
  const closers: (() => void)[] = [];
  afterEach(() => closers.splice(0).forEach((close) => close()));
  return async (person: { email: string }, ports?: Parameters<typeof openDevice>[2]) => {
    const link = await startProxy(server.url);
    const device = await openDevice(link.url, person, ports);
    closers.push(device.close, link.close);
    return Object.assign(device, { link });
  };
}
