import { render, screen, userEvent } from "@testing-library/react-native";
import "@/i18n";
import { Avatar, Badge, Button, ConfirmSheet, SwitchRow, TextField } from ".";

test("a busy button ignores a second press", async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" busy onPress={onPress} />);
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a password can be revealed", async () => {
  await render(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  await userEvent.press(screen.getByRole("button", { name: "Show password" }));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a switch's words toggle it", async () => {
  const onChange = jest.fn();
  await render(<SwitchRow label="Battery saver" value={false} onChange={onChange} />);
  await userEvent.press(screen.getByText("Battery saver"));
  expect(onChange.mock.calls).toEqual([[true]]);
});

test("cancelling a question closes it without confirming", async () => {
  const [onConfirm, onClose] = [jest.fn(), jest.fn()];
  await render(
    <ConfirmSheet visible title="Leave?" message="Sure?" confirmLabel="Leave" {...{ onConfirm, onClose }} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([
  [99, "99"],
  [100, "99+"],
])("a badge shows %d as %s", async (count, shown) => {
  await render(<Badge count={count} label="unread" />);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test.each([
  ["siti nur aisyah", "SN"],
  ["(Édith)", "É"],
  ["🚚 Budi", "B"],
  ["🚚🚚", "🚚"],
])("the initials of %s are %s", async (name, initials) => {
  await render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
