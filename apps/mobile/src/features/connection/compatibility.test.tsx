import { act, renderHook, screen } from "@testing-library/react-native";
import { chooseLanguage } from "@/i18n/language";
import { useErrorText } from "@/i18n/useErrorText";
import { contentOf } from "@/platform/notifier/content";
import { ana, budi, messageFrom, nightShift } from "@/testing/fixtures";
import { openApp, openTab, refusal } from "@/testing/openApp";

const UPDATE = "Update the app to see this";
const poll = messageFrom(budi, 2, "raw poll", { kind: "poll" });

test("the bar names the side to update, in both languages, and goes after the update", async () => {
  const { account, replies } = await openApp({ user: ana, groups: [nightShift] });
  async function serverSays(reply) {
    replies["GET /server-info"] = reply;
    await act(() => account.compatibility.isMismatched());
  }
  await serverSays(refusal("not_found"));
  expect(screen.getByText(/The server is too old for this app/)).toBeOnTheScreen();
  await serverSays({ protocol: 9, minClientProtocol: 9 });
  expect(screen.getByText(/This app is too old for its server/)).toBeOnTheScreen();
  await act(() => chooseLanguage("id"));
  expect(screen.getByText(/Perbarui aplikasi/)).toBeOnTheScreen();
  await serverSays({ protocol: 9, minClientProtocol: 1 });
  expect(screen.queryByText(/terlalu lama/)).toBeNull();
});

test("an unknown kind, system key or quality asks for an update in rows and quotes, and the rest shows", async () => {
  const system = (seq, key, value) =>
    messageFrom(budi, seq, key, { kind: "system", system: { key, value, subjectId: null, subjectName: null } });
  const reply = messageFrom(budi, 3, "I voted", { replyToId: poll.id, replyTo: poll });
  const messages = [system(1, "invited", null), poll, reply, system(4, "audio_quality", "studio")];
  await openApp({ user: ana, groups: [nightShift], messages });
  await openTab("Chat");
  expect(await screen.findByText("I voted")).toBeOnTheScreen();
  expect(screen.getAllByText(new RegExp(UPDATE))).toHaveLength(4);
  expect(screen.queryByText(/raw poll|invited|studio/)).toBeNull();
});

test("so do a group's preview and an unknown role", async () => {
  await openApp({ user: ana, groups: [{ ...nightShift, role: "guest" }], messages: [poll] });
  await openTab("Groups");
  expect(screen.getByText(`Budi Santoso: ${UPDATE}`)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`${UPDATE} · 2 online`))).toBeOnTheScreen();
});

test("so do a notification and an unknown error code", async () => {
  expect(contentOf({ ...poll, kind: "chat", groupName: "", message: poll }, ana.id).body).toBe(
    `Budi Santoso: ${UPDATE}`,
  );
  const { result } = await renderHook(useErrorText);
  expect(result.current({ code: "name_locked" })).toBe("The server refused that. Update the app to see why.");
});
