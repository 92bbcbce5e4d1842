import { Refusal } from "@pushtalk/protocol";
import { recordError } from "@react-native-firebase/crashlytics";
import { TurboModuleRegistry } from "react-native";
import { reportFailure } from "./crashReports";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "crashlytics",
  recordError: jest.fn(),
}));

const linkFirebase = (linked) => jest.spyOn(TurboModuleRegistry, "get").mockReturnValue(linked ? {} : null);
const secret = "Bearer s3cret -6.2,106.8\n    at the gate by 10:30:00";

afterEach(() => {
  jest.restoreAllMocks();
  recordError.mockClear();
});

test.each([
  [new TypeError(secret, { cause: secret }), "sync: TypeError"],
  [new Refusal("internal", secret), "sync: internal"],
  [secret, "sync: string"],
  [{ message: secret, stack: secret }, "sync: object"],
])("failure %# is recorded by its kind, without its content", (error, kind) => {
  linkFirebase(true);
  reportFailure("sync", error);
  const [, report, name] = recordError.mock.calls[0];
  expect([report.message, name]).toEqual([kind, kind]);
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/s3cret|106\.8|the gate/);
});

test("a report keeps Hermes's frames", () => {
  linkFirebase(true);
  const frames = "\n    at encode (address at index.android.bundle:1:5021)\n    at forEach (native)";
  reportFailure("audio", Object.assign(new RangeError(secret), { stack: `RangeError: ${secret}${frames}` }));
  expect(recordError.mock.calls[0][1].stack).toBe(`Error: audio: RangeError${frames}`);
});

test("a build without Firebase only logs", () => {
  linkFirebase(false);
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  reportFailure("audio", new Error("No microphone"));
  expect(warn).toHaveBeenCalledWith("audio failed", expect.any(Error));
  expect(recordError).not.toHaveBeenCalled();
});
