import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createStore } from "zustand/vanilla";
import { downloadHistory, eraseExportsAtLogout } from "./exportFiles";

jest.mock("expo-file-system", () => require("@/testing/fakeFiles"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const account = { exportRequest: () => ({ url: "export", headers: {} }) };
const cached = () => Paths.cache.list().map(({ name }) => name);

/** The download writes to its file, as Android does, and then does `finish`. */
function start(finish = async () => {}) {
  shareAsync.mockClear();
  const auth = createStore(() => ({ phase: "starting" }));
  eraseExportsAtLogout({ auth });
  auth.setState({ phase: "signedIn" });
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    await file.write("No.,Time");
    await finish(auth, file);
  });
  return auth;
}

test("an exported file is shared, and goes when the login ends", async () => {
  const auth = start();
  await downloadHistory(account);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(cached()).toEqual([expect.stringMatching(/^push-talk-history-.*csv$/)]);
  auth.setState({ phase: "signedOut" });
  expect(cached()).toEqual([]);
});

test("a file that an earlier run left goes at the start, and other files stay", async () => {
  const other = new File(Paths.cache, "font.ttf");
  for (const file of [other, new File(Paths.cache, "push-talk-history-2027-01-05.csv")]) await file.write("x");
  start();
  expect(cached()).toEqual(["font.ttf"]);
  other.delete();
});

test.each([
  ["breaks off", () => Promise.reject(new Error("unexpected end of stream"))],
  [
    "finishes just after logout",
    (auth, file) => {
      auth.setState({ phase: "signedOut" });
      return file.write("All of it");
    },
  ],
])("a download that %s fails, and is neither shared nor kept", async (_, finish) => {
  start(finish);
  await expect(downloadHistory(account)).rejects.toMatchObject({ code: "unavailable" });
  expect(shareAsync).not.toHaveBeenCalled();
  expect(cached()).toEqual([]);
});
