import { act, screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { ana, nightShift, serverUrl } from "@/testing/fixtures";
import { fill, openApp, press } from "@/testing/openApp";
import { codeIn } from "./joinLink";

const follow = (url) => act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

test.each([
  ["pushtalk://join/K7M2QX", "K7M2QX"],
  ["PushTalk://JOIN/k7m-2qx/?from=chat", "K7M2QX"],
  ["https://talk.test/?join=k7m2qx", "K7M2QX"],
  ["http://localhost:3000/?from=mail&join=K7M2QX#top", "K7M2QX"],
  ["https://talk.test/?rejoin=K7M2QX", undefined],
  ["pushtalk://join/K7M2QX9", undefined],
  ["pushtalk://join/%E0%A4", undefined],
  ["pushtalk://join/", undefined],
  ["", undefined],
])("the link %j has the code %s", (link, code) => {
  expect(codeIn(link)).toBe(code);
});

test("a link that started the app waits for the login, then fills Join and joins nothing", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("pushtalk://join/K7M2QX");
  const { requests } = await openApp({ replies: { "POST /auth/login": { token: "token", user: ana } } });
  await fill("Server address", "talk.test");
  await fill("Email", ana.email);
  await fill("Password", "secret123");
  await press("Log in");
  expect(await screen.findByLabelText("Group code")).toHaveDisplayValue("K7M2QX");
  expect(requests.map(({ url }) => url)).not.toContain(`${serverUrl}/groups/join`);
});

test("in the running app, a second link replaces the first one's code", async () => {
  await openApp({ user: ana });
  await follow("pushtalk://join/K7M2QX");
  await follow("pushtalk://join/ABCDEF");
  expect(await screen.findByLabelText("Group code")).toHaveDisplayValue("ABCDEF");
});

test("a shared invitation has the server and both links", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openApp({ user: ana, replies: { "POST /groups": nightShift } });
  await press("Create group");
  await fill("Group name", "Night Shift");
  await press("Create group");
  await press(/^Share/);
  expect(share.mock.lastCall[0].message.split(/\s/)).toEqual(
    expect.arrayContaining([serverUrl, "pushtalk://join/K7M2QX", `${serverUrl}/?join=K7M2QX`]),
  );
});
