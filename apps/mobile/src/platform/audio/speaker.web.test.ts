import { AudioContext, phone } from "@/testing/fakeAudioApi";
import { speaker } from "./speaker.web";

const mockContext = Object.assign(new AudioContext(), { state: "suspended" });
jest.mock("./browserContext", () => ({ getBrowserContext: () => mockContext }));

test("tones that came before the page was touched do not all sound at the first touch", () => {
  const playTone = () => speaker.play(new Float32Array(480).fill(0.25), speaker.positionMs());
  for (let tone = 0; tone < 3; tone++) playTone();
  mockContext.state = "running";
  phone.running = true;
  playTone();
  expect(Math.max(...phone.render(480))).toBe(0.25);
});
