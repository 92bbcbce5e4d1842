import { act, screen, userEvent, within } from "@testing-library/react-native";
import { ana, nightShift, serverUrl } from "@/testing/fixtures";
import { fill, openApp, openTab, press, refusal } from "@/testing/openApp";
import { palettes } from "@/ui";

const unverified = { ...ana, emailVerified: false };

async function register(confirmation) {
  await fill("Server address", "talk.test");
  await press("Create account");
  await fill("Display name", ana.displayName);
  await fill("Email", ana.email);
  await fill("Password", "secret123");
  await fill("Confirm password", confirmation);
  await press("Create account");
}

test("Login names what is missing, and sends nothing", async () => {
  const { requests } = await openApp();
  await press("Log in");
  expect(await screen.findByText(/Enter the server's address/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("a wrong login goes to the typed server, shows one generic message and keeps what was typed", async () => {
  const { requests } = await openApp({ replies: { "POST /auth/login": refusal("unauthorized") } });
  await fill("Server address", " Talk.test/ ");
  await fill("Email", " Ana@Example.com");
  await fill("Password", "guess");
  await press("Log in");
  expect(await screen.findByText("The email or password is wrong.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("guess");
  expect(requests).toEqual([{ url: `${serverUrl}/auth/login`, body: { email: ana.email, password: "guess" } }]);
});

test("the language can be switched before login", async () => {
  await openApp();
  await userEvent.press(screen.getByRole("radio", { name: "Bahasa Indonesia" }));
  expect(screen.getByRole("button", { name: "Masuk" })).toBeOnTheScreen();
});

test("Register catches passwords that differ", async () => {
  const { requests } = await openApp();
  await register("secret124");
  expect(await screen.findByText("The two passwords don't match.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("registering leads to Verify Email, with Resend cooling down", async () => {
  await openApp({ replies: { "POST /auth/register": { token: "token", user: unverified } } });
  await register("secret123");
  expect(await screen.findByText(/We sent a link to ana@example.com/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Resend in \d+ s$/ })).toBeDisabled();
});

test("I've verified leads to Groups only once the server agrees", async () => {
  const { replies } = await openApp({ user: unverified, replies: { "GET /me": unverified } });
  await press("I've verified");
  expect(await screen.findByText(/isn't verified yet/)).toBeOnTheScreen();
  replies["GET /me"] = ana;
  await press("I've verified");
  expect(await screen.findByText("No groups yet")).toBeOnTheScreen();
});

test.each(["Create group", "Join with code"])(
  "%s is blocked while unverified, and offers the email again",
  async (way) => {
    const { requests } = await openApp({ user: unverified, replies: { "POST /auth/verify/resend": {} } });
    await press("Later");
    await press(way);
    expect(screen.getByText("Verify your email first")).toBeOnTheScreen();
    await press("Resend email");
    expect(await screen.findByRole("button", { name: /^Resend in/ })).toBeDisabled();
    expect(requests).toMatchObject([{ url: `${serverUrl}/auth/verify/resend` }]);
  },
);

test("Profile changes the name, theme and language at once, with no network", async () => {
  await openApp({ user: ana });
  await openTab("Profile");
  await press("Change name");
  await fill("Display name", "Ana W");
  await press("Save");
  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));
  expect(await screen.findByText("Ana W")).toHaveStyle({ color: palettes.dark.text });
  await userEvent.press(screen.getByRole("radio", { name: "Bahasa Indonesia" }));
  expect(await screen.findByText("Ubah nama")).toBeOnTheScreen();
});

test("logging out asks first, and leads to Login", async () => {
  await openApp({ user: ana });
  await openTab("Profile");
  await press("Log out");
  await userEvent.press(within(screen.getByLabelText("Log out?")).getByRole("button", { name: "Log out" }));
  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("Forgot Password takes over the typed email, and confirms without saying whether it has an account", async () => {
  const { requests, replies } = await openApp();
  await fill("Server address", "talk.test");
  await fill("Email", " Ana@Example.com");
  await press("Forgot password?");
  await press("Send reset link");
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  replies["POST /auth/password/forgot"] = {};
  await press("Send reset link");
  expect(await screen.findByText(/^If ana@example.com has an account/)).toBeOnTheScreen();
  expect(requests.at(-1).body).toEqual({ email: ana.email });
});

test("battery saver and a group's notifications switch at once, with no network", async () => {
  const { account } = await openApp({ user: ana, groups: [nightShift] });
  await openTab("Profile");
  await userEvent.press(screen.getByText("Battery saver"));
  expect(account.profile.store.getState().user.batterySaver).toBe(true);
  await userEvent.press(screen.getByText("Messages · Announcements"));
  await userEvent.press(screen.getByText("Messages"));
  expect(account.groups.find(nightShift.id)).toMatchObject({ notifyChat: false, notifyAnnouncements: true });
});

test("logging out warns of unsent messages only when there are some", async () => {
  const { account } = await openApp({ user: ana, groups: [nightShift] });
  await openTab("Profile");
  await press("Log out");
  expect(screen.queryByText(/will be lost/)).toBeNull();
  await act(() => account.chat.outbox.send(nightShift.id, { body: "On my way", kind: "text" }));
  expect(screen.getByText(/will be lost:\s• Message to Night Shift: “On my way”$/)).toBeOnTheScreen();
});

test.each([
  [refusal("forbidden"), /That password is wrong/],
  [refusal("last_admin"), /You're the only admin of a group/],
  [{}, /Forgot password/],
])("deleting the account follows the reply %j", async (reply, words) => {
  const { requests } = await openApp({ user: ana, replies: { "DELETE /me": reply } });
  await openTab("Profile");
  await press("Delete account");
  await fill("Password", "secret123");
  await userEvent.press(
    within(screen.getByLabelText("Delete your account?")).getByRole("button", { name: "Delete account" }),
  );
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(requests).toContainEqual({ url: `${serverUrl}/me`, body: { password: "secret123" } });
});
