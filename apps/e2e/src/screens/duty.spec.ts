import { button, openTab, shown, talkButton } from "@pushtalk/testing/app-page";
import { expect, test } from "../support/fixtures";

test("going off duty takes someone off the air until they come back, also across a reload", async ({ open, crew }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const ayu = await open(people[0], { tab: "Talk" });
  const budi = await open(people[1], { tab: "Profile" });
  await expect(shown(ayu, "2 online")).toBeVisible();

  await budi.getByRole("switch", { name: "On duty" }).click();
  await expect(shown(ayu, "1 online")).toBeVisible();
  await budi.reload();
  await openTab(budi, "Talk");
  await expect(talkButton(budi, "Off duty")).toBeDisabled();

  await button(budi, "Go on duty").click();
  await expect(talkButton(budi, "Hold to talk")).toBeVisible();
  await expect(shown(ayu, "2 online")).toBeVisible();
});
