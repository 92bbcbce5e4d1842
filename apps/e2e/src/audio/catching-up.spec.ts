import { button, openTab, shown, tabOf, talkButton } from "@pushtalk/testing/app-page";
import { audioOf } from "@pushtalk/testing/audio-tap";
import { startProxy } from "@pushtalk/testing/proxy";
import { audibleSpan } from "@pushtalk/testing/sound";
import { sleep } from "@pushtalk/testing/wait";
import { expect, test } from "../support/fixtures";
import { expectToHaveHeardNothing, expectToHaveHeardSentence, saySentence, sentence } from "../support/talking";

const onTalk = { tab: "Talk", tapped: true };
const behind = (page) => shown(page, /^0:\d\d behind$/);
const heardMsOf = async (page) => audibleSpan(await audioOf(page).played()).lengthMs;
const spokenMs = audibleSpan(sentence).lengthMs;

test("a listener back from a cut link hears the talk untouched, or skips it and plays it later", async ({
  crew,
  open,
  server,
}) => {
  const { people } = await crew(["Ayu", "Budi"]);
  await using cleanUp = new AsyncDisposableStack();
  const link = cleanUp.adopt(await startProxy(server.url), ({ close }) => close());
  const [ayu, budi] = await Promise.all([open(people[0], onTalk), open(people[1], { ...onTalk, origin: link.url })]);

  async function missSentence() {
    await expect(talkButton(budi, "Hold to talk")).toBeVisible();
    link.cut();
    await saySentence(ayu);
    await sleep(500);
    link.restore();
  }

  await missSentence();
  for (const words of [behind(budi), shown(budi, /^Said \d+ s ago$/), shown(budi, "Playing Ayu")])
    await expect(words).toBeVisible();
  expect(await shown(budi, /is talking|Missed/).count()).toBe(0);
  await expect(button(ayu, "Heard by 1 of 1")).toBeVisible();
  expect(await heardMsOf(budi)).toBeGreaterThan(spokenMs / 2);

  await openTab(budi, "Map");
  await missSentence();
  await button(budi, "Skip to live").click();
  await expect(tabOf(budi, "Talk")).toHaveAccessibleName("Talk, 1 missed");
  await expect(behind(budi)).toHaveCount(0);

  await openTab(budi, "Talk");
  await audioOf(budi).forget();
  await button(budi, "Play all missed").click();
  await expect(button(ayu, "Heard by 1 of 1")).toHaveCount(2);
  await expect(tabOf(budi, "Talk")).toHaveAccessibleName("Talk");
  await expectToHaveHeardSentence(budi);
});

test("one of two tabs plays, and the other takes over when it closes", async ({ crew, open }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const [ayu, first] = await Promise.all(people.map((person) => open(person, onTalk)));
  const note = "Talk is playing in another tab";
  const second = await first.context().newPage();
  await second.goto(first.url());
  await openTab(second, "Talk");
  await expect(shown(second, note)).toBeVisible();
  await expect(shown(first, note)).toHaveCount(0);

  await saySentence(ayu);
  await expect(button(ayu, "Heard by 1 of 1")).toBeVisible();
  await expectToHaveHeardSentence(first);
  await expect(tabOf(second, "Talk")).toHaveAccessibleName("Talk");

  await first.close();
  await expect(shown(second, note)).toHaveCount(0);
  await sleep(1_000);
  await expectToHaveHeardNothing(second);
  await saySentence(ayu);
  await expect(button(ayu, "Heard by 1 of 1")).toHaveCount(2);
  await expectToHaveHeardSentence(second);
});
