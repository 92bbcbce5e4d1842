import { holdTalkButton, shown, talkButton } from "@pushtalk/testing/app-page";
import { audioOf } from "@pushtalk/testing/audio-tap";
import { compareSpeech } from "@pushtalk/testing/compare-speech";
import { audibleSpan, excerpt } from "@pushtalk/testing/sound";
import { sleep } from "@pushtalk/testing/wait";
import { expect, test } from "../support/fixtures";
import { expectOffAir, sentence } from "../support/talking";

test("acceptance check 7: a press held for 70 s stops at 60 s", async ({ crew, open }) => {
  test.slow();
  const { group, people } = await crew(["Ayu", "Budi"]);
  const [ayu, budi] = await Promise.all(people.map((person) => open(person, { tab: "Talk", tapped: true })));
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();

  const release = await holdTalkButton(ayu);
  await sleep(70_000);
  await expect(shown(ayu, /Time is up: a talk stops at 60 s/)).toBeVisible();
  await expectOffAir(ayu);
  await release();

  const { talks } = await people[0].must("GET", `/groups/${group.id}/talks`);
  expect(talks.map(({ durationMs }) => durationMs)).toEqual([60_000]);
  const played = await audioOf(budi).played();
  const { toMs, lengthMs } = audibleSpan(played);
  // The sentence repeats with pauses, so the sound may begin and end a little inside the minute.
  expect(Math.abs(lengthMs - 59_500)).toBeLessThan(2_000);
  expect(compareSpeech(sentence, excerpt(played, toMs - 15_000)).differences).toEqual([]);
});
