import { AppState } from "react-native";

const mockClient = { setVisible: jest.fn(), start: jest.fn() };
jest.mock("@pushtalk/client", () => ({ ...jest.requireActual("@pushtalk/client"), createClient: () => mockClient }));
jest.mock("@/App", () => ({}));
jest.mock("@/features/chat/exportFiles", () => ({ eraseExportsAtLogout: jest.fn() }));
jest.mock("@/platform/network");
jest.mock("@/platform/notifier", () => ({ connectNotifier() {} }));
jest.mock("@/platform/background", () => ({ connectBackground() {} }));
jest.mock("@/platform/ports", () => ({}));

test("launched with no screen, the client knows it before it starts", async () => {
  AppState.currentState = "background";
  const started = new Promise((resolve) => {
    mockClient.start.mockImplementation(() => resolve([...mockClient.setVisible.mock.calls]));
  });
  require("./Root");
  expect(await started).toEqual([[false]]);
  expect(require("@/features/chat/exportFiles").eraseExportsAtLogout).toHaveBeenCalledWith(mockClient);
});
