import { button, holdTalkButton, shown, talkButton } from "@pushtalk/testing/app-page";
import { expect, test } from "../support/fixtures";

test("the word that the channel is free goes by itself, and a tap on Missed plays the talk", async ({ crew, open }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const [ayu, budi] = await Promise.all(people.map((person) => open(person, { tab: "Talk" })));
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();
  await button(budi, "Mute").click();
  const release = await holdTalkButton(ayu);
  await expect(shown(budi, "Ayu is talking")).toBeVisible();
  await talkButton(budi).click();
  await expect(shown(budi, "Channel busy")).toBeVisible();
  await expect(shown(ayu, /^0:[0-5][0-8]$/)).toBeVisible();
  await release();

  await expect(shown(budi, /The channel is free/)).toBeVisible();
  await expect(shown(budi, /The channel is free/)).toHaveCount(0);
  await shown(budi, "Missed").click();
  await expect(shown(ayu, "Heard by 1 of 1")).toBeVisible();
});
