import { serverAddressSchema } from "./serverAddress";

test.each([
  [" Talk.Example.com ", "https://talk.example.com"],
  ["https://talk.example.com/auth/verify?token=1", "https://talk.example.com"],
  ["http://192.168.1.5:3000/", "http://192.168.1.5:3000"],
  ["", undefined],
  ["two words", undefined],
  ["ana@example.com", undefined],
  ["ftp://example.com", undefined],
])("%j means %s", (typed, origin) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(origin);
});

test("a release build refuses plain http, however it is typed", () => {
  const development = jest.replaceProperty(globalThis, "__DEV__", false);
  const problems = [" HTTP://192.168.1.5:3000", "http://localhost", "talk.example.com"].map(
    (typed) => serverAddressSchema.safeParse(typed).error?.issues[0].message,
  );
  development.restore();
  expect(problems).toEqual(["server_insecure", "server_insecure", undefined]);
});
