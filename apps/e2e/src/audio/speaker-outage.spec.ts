import { button, holdTalkButton, openTab, shown, talkButton } from "@pushtalk/testing/app-page";
import { startProxy } from "@pushtalk/testing/proxy";
import { expect, test } from "../support/fixtures";
import { expectToHaveHeardSentence, whileSentenceIsSpoken } from "../support/talking";

test("a talk spoken into a dead link waits through a reload, and is then heard", async ({ server, crew, open }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const link = await startProxy(server.url);
  const ayu = await open(people[0], { tab: "Talk", origin: link.url });
  const budi = await open(people[1], { tab: "Talk", tapped: true });
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();
  await ayu.evaluate(() => navigator.serviceWorker.ready);

  const release = await holdTalkButton(ayu);
  await expect(shown(budi, "Ayu is talking")).toBeVisible();
  link.cut();
  await expect(shown(ayu, /it is being recorded/)).toBeVisible();
  // The outage splits the sentence, so only its next repeat is heard in one piece.
  await whileSentenceIsSpoken();
  await whileSentenceIsSpoken();
  await release();
  await expect(shown(ayu, "Waiting to send")).toBeVisible();
  await expect(shown(ayu, /0:0\d of 0:\d\d sent$/)).toBeVisible();

  await ayu.reload();
  await openTab(ayu, "Talk");
  await expect(shown(ayu, "Waiting to send")).toBeVisible();
  link.restore();
  await expect(shown(ayu, "Heard by 1 of 1")).toBeVisible({ timeout: 40_000 });
  await expect(shown(ayu, "Waiting to send")).toHaveCount(0);

  // It was played faster to catch up, so the words are compared in a replay.
  await button(budi, /^Play Ayu/).click();
  await whileSentenceIsSpoken();
  await expectToHaveHeardSentence(budi);
  link.close();
});

test("a broadcast begun with a double click is ended by a reload, which frees the channel", async ({ crew, open }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const [ayu, budi] = await Promise.all(people.map((person) => open(person, { tab: "Talk" })));
  await button(ayu, "Start live broadcast").dblclick({ delay: 60 });
  await expect(talkButton(budi, "Broadcast on air")).toBeVisible();
  await expect(shown(ayu, /^0:0[2-9]$/)).toBeVisible();
  await ayu.reload();
  await expect(shown(ayu, "Your broadcast ended when the app closed.")).toBeVisible();
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();
});
