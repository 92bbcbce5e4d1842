import NetInfo from "@react-native-community/netinfo";
import { Directory, Paths } from "expo-file-system";
import { recordings } from "./audio/recordings";
import { watchNetwork } from "./network";
import { secrets } from "./secrets";
import { storage } from "./storage";

// Only the native module is faked, so that the library's own rules for keys apply. It acts as a locked phone.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const items = new Map();
  const unlessLocked = (accessible) => {
    if (accessible !== 1) throw new Error("User interaction is not allowed.");
  };
  return {
    __esModule: true,
    default: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key) => items.get(key) ?? null,
      deleteValueWithKeyAsync: async (key) => void items.delete(key),
      async setValueWithKeyAsync(value, key, { keychainAccessible }) {
        unlessLocked(keychainAccessible);
        items.set(key, value);
      },
    },
  };
});
jest.mock("expo-file-system", () => require("@/testing/fakeFiles"));

const accountKey = "v1|https://Radio.example:8443/a%20b|user_1|talk";

test.each([
  ["secrets", secrets, "login"],
  ["storage", storage, accountKey],
  ["recordings", recordings, accountKey],
])("%s keeps, replaces and removes a value, and minds no missing one", async (_, port, key) => {
  await port.remove(key);
  expect(await port.get(key)).toBeNull();
  await port.set(key, "first");
  await port.set(key, "kedua é");
  expect(await port.get(key)).toBe("kedua é");
  await port.remove(key);
  expect(await port.get(key)).toBeNull();
});

test("recordings list their keys as they were given", async () => {
  await recordings.set(accountKey, "a");
  await recordings.set(accountKey.toLowerCase(), "b");
  expect(await recordings.keys()).toEqual([accountKey, accountKey.toLowerCase()]);
});

test("an unsent talk outlasts the system emptying the cache", async () => {
  const unsentKey = accountKey.replace("v1|", "user|");
  await Promise.all([recordings.set(accountKey, "a"), recordings.set(unsentKey, "b")]);
  for (const file of new Directory(Paths.cache, "recordings").list()) file.delete();
  expect([await recordings.keys(), await recordings.get(unsentKey)]).toEqual([[unsentKey], "b"]);
});

test("a change of network is reported, but not the first reading or a change of signal", () => {
  const onChange = jest.fn();
  watchNetwork(onChange);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ type: "wifi", isConnected: true, details: { strength: 80 } });
  report({ type: "wifi", isConnected: true, details: { strength: 20 } });
  expect(onChange).not.toHaveBeenCalled();
  report({ type: "cellular", isConnected: true });
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
