import type { User } from "@pushtalk/protocol";
import { type BrowserContextOptions, chromium } from "playwright-core";
import type { Person } from "./people";
import { SPEECH_WAV } from "./sound";

/** Chromium hears the WAV from its start each time a page opens the microphone, over and over. */
export const chromiumOptions = (microphoneWav = SPEECH_WAV) => ({
  executablePath: process.env.CHROMIUM_PATH,
  channel: "chromium",
  args: [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-audio-capture=${microphoneWav}`,
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
  ],
});

export const launchChromium = (microphoneWav?: string) => chromium.launch(chromiumOptions(microphoneWav));

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  permissions: ["microphone"],
} satisfies BrowserContextOptions;

/** Gives what a browser has stored once this person has logged in at `origin`. */
export async function signedInStorage(person: Person, origin: string) {
  const login = { serverUrl: origin, token: person.token, user: await person.must<User>("GET", "/me") };
  const localStorage = [{ name: "pushtalk.secret.login", value: JSON.stringify(login) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
