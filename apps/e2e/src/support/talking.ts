import { expect, type Page } from "@playwright/test";
import { holdTalkButton, talkButton } from "@pushtalk/testing/app-page";
import { audioOf } from "@pushtalk/testing/audio-tap";
import { compareSpeech } from "@pushtalk/testing/compare-speech";
import { audibleSpan, lengthMsOf, readWav, SPEECH_WAV } from "@pushtalk/testing/sound";
import { sleep } from "@pushtalk/testing/wait";

export const sentence = readWav(SPEECH_WAV);

/** As long as an open microphone takes to hear the sentence once. */
export const whileSentenceIsSpoken = () => sleep(lengthMsOf(sentence));

export async function saySentence(page: Page) {
  const release = await holdTalkButton(page);
  await whileSentenceIsSpoken();
  await release();
}

/** It then waits, since a tap that followed at once would be ignored as half of a double tap. */
export async function tapTalkButton(page: Page, words: string) {
  await talkButton(page, words).tap();
  await sleep(600);
}

export const differencesFromSentence = async (page: Page) =>
  compareSpeech(sentence, await audioOf(page).played()).differences;

export async function expectToHaveHeardSentence(page: Page) {
  // Reading the recording keeps the page busy, so the talk has to be over first.
  await expect(talkButton(page, "Hold to talk")).toBeVisible();
  await expect.poll(() => differencesFromSentence(page)).toEqual([]);
}

export async function expectToHaveHeardNothing(page: Page) {
  const played = await audioOf(page).played();
  expect(lengthMsOf(played), "The tap was recording").toBeGreaterThan(1_000);
  expect(audibleSpan(played).lengthMs).toBe(0);
}

export async function expectOnAir(page: Page, words = "Release to end") {
  await expect(talkButton(page, words)).toBeVisible();
  // A talk that is wrongly ending takes a moment to show it.
  await sleep(400);
  await expect(talkButton(page, words)).toBeVisible();
  expect(await audioOf(page).isMicrophoneOpen()).toBe(true);
}

export async function expectOffAir(page: Page, words = "Hold to talk") {
  await expect(talkButton(page, words)).toBeVisible();
  await expect.poll(audioOf(page).isMicrophoneOpen).toBe(false);
}
