import { act, screen } from "@testing-library/react-native";
import { ana, budi, messageFrom, nightShift } from "@/testing/fixtures";
import { fill, openApp, openTab, press } from "@/testing/openApp";

async function openChat(messages) {
  const app = await openApp({ user: ana, groups: [nightShift], messages });
  await openTab("Chat");
  return app;
}

test("the history shows shared headings, system lines and deleted users, and is marked as read", async () => {
  const system = { key: "joined", value: null, subjectId: null, subjectName: null };
  const { account } = await openChat([
    messageFrom(budi, 1, "joined", { kind: "system", system }),
    messageFrom(budi, 2, "At the gate"),
    messageFrom(budi, 3, "Need the key"),
    messageFrom({ id: null, displayName: null }, 4, "Goodbye"),
  ]);
  expect(await screen.findByText("Need the key")).toBeOnTheScreen();
  expect(screen.getAllByText("Budi Santoso")).toHaveLength(1);
  expect(screen.getByText("Budi Santoso joined")).toBeOnTheScreen();
  expect(screen.getByText("Deleted user")).toBeOnTheScreen();
  expect(account.groups.active().readSeq).toBe(4);
});

test("a message goes from sending to failed, back by Retry, and then to sent, once", async () => {
  const { account } = await openChat([]);
  const { outbox, history } = account.chat;
  await fill("Message", "On my way");
  await press("Send");
  expect(await screen.findByText("Sending…")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");

  const [entry] = outbox.store.getState().entries;
  await act(() => outbox.store.setState({ entries: [{ ...entry, status: "failed" }] }));
  await press("Retry");
  expect(screen.getByText("Sending…")).toBeOnTheScreen();

  await act(() => history.receive(messageFrom(ana, 1, "On my way", { clientId: entry.draft.clientId })));
  expect(screen.getByText("Sent")).toBeOnTheScreen();
  expect(screen.getAllByText("On my way")).toHaveLength(1);
});

test("blank and overlong text cannot be sent, and an emoji counts as one character", async () => {
  await openChat([]);
  const send = () => screen.getByRole("button", { name: "Send" });
  await fill("Message", " \n ");
  expect(send()).toBeDisabled();
  await fill("Message", "🚚".repeat(1000));
  expect(send()).toBeEnabled();
  await fill("Message", "a".repeat(1001));
  expect(send()).toBeDisabled();
  expect(screen.getByText("A message can have up to 1,000 characters.")).toBeOnTheScreen();
});

test("text that the device cannot store goes back into the composer", async () => {
  const { ports } = await openChat([]);
  ports.storage.set = () => Promise.reject(new Error("full"));
  await fill("Message", "On my way");
  await press("Send");
  expect(await screen.findByText(/couldn't store the message/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("On my way");
});
