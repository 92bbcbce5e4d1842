import { button, shown, talkButton } from "@pushtalk/testing/app-page";
import { expect, test } from "../support/fixtures";
import {
  expectOffAir,
  expectToHaveHeardNothing,
  expectToHaveHeardSentence,
  whileSentenceIsSpoken,
} from "../support/talking";

test("acceptance check 8: three members who tap Listen hear the broadcast, and the count reads 3", async ({
  crew,
  open,
}) => {
  const { people } = await crew(["Ayu", "Budi", "Citra", "Dewi", "Eko"]);
  const [admin, bystander, ...listeners] = await Promise.all(
    people.map((person) => open(person, { tab: "Talk", tapped: true })),
  );
  await expect(talkButton(bystander, "Hold to talk")).toBeVisible();
  await expect(button(bystander, "Start live broadcast")).toHaveCount(0);

  // Listen is heard even by someone who was muted.
  await button(listeners[0], "Mute").click();
  await button(admin, "Start live broadcast").click();
  for (const page of listeners) await button(page, "Listen").click();
  await expect(shown(admin, "3 listening")).toBeVisible();
  await expect(talkButton(bystander, "Broadcast on air")).toBeDisabled();
  // They came in mid-sentence, so only its next repeat is whole.
  await whileSentenceIsSpoken();
  await whileSentenceIsSpoken();
  await button(admin, "End broadcast").click();

  for (const page of listeners) await expectToHaveHeardSentence(page);
  await expectToHaveHeardNothing(bystander);
  await expectOffAir(admin);
});
