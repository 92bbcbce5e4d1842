import { button, holdTalkButton, shown, talkButton } from "@pushtalk/testing/app-page";
import { audioOf } from "@pushtalk/testing/audio-tap";
import { sleep } from "@pushtalk/testing/wait";
import { expect, test } from "../support/fixtures";
import { expectToHaveHeardNothing, saySentence } from "../support/talking";

test("a replay can be paused, runs at 1.5×, and waits for a live talk", async ({ crew, open }) => {
  const { group, people } = await crew(["Ayu", "Budi"]);
  const [ayu, budi] = await Promise.all(people.map((person) => open(person, { tab: "Talk", tapped: true })));
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();
  await saySentence(ayu);
  await expect(button(ayu, "Heard by 1 of 1")).toBeVisible();
  const [play, stop] = [button(budi, /^Play Ayu/), button(budi, "Stop playing")];

  await play.click();
  await button(budi, "Pause").click();
  await expect(shown(budi, "Paused")).toBeVisible();
  await budi.getByRole("switch", { name: "Play at 1.5× speed" }).click();
  await sleep(300);
  await audioOf(budi).forget();
  await sleep(1_500);
  await expectToHaveHeardNothing(budi);
  await button(budi, "Resume").click();
  await expect(shown(budi, "Playing Ayu")).toBeVisible();
  await stop.click();

  await audioOf(budi).forget();
  await play.click();
  await expect(stop).toBeVisible();
  await expect(stop).toHaveCount(0);
  const { talks } = await people[0].must("GET", `/groups/${group.id}/talks`);
  const playedMs = (await audioOf(budi).bufferLengthsMs()).reduce((sum, ms) => sum + ms, 0);
  expect(talks[0].durationMs / playedMs).toBeCloseTo(1.5, 1);

  const release = await holdTalkButton(ayu);
  await expect(shown(budi, "Ayu is talking")).toBeVisible();
  await play.click();
  await sleep(1_000);
  await expect(shown(budi, "Queued")).toBeVisible();
  await release();
  await expect(stop).toBeVisible();
  await expect(shown(budi, "Queued")).toHaveCount(0);
});
