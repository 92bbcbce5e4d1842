import { button, field, tabOf } from "@pushtalk/testing/app-page";
import { expect, test } from "../support/fixtures";

test("the browser's Back and Forward move between screens, in step with the app's own Back", async ({ open, crew }) => {
  const { people } = await crew(["Ayu"]);
  const ayu = await open(people[0], { tab: "Chat" });
  await button(ayu, "Search messages").click();
  await expect(button(ayu, "Back")).toBeVisible();

  await ayu.goBack();
  await expect(field(ayu, "Message")).toBeVisible();
  await ayu.goForward();
  await button(ayu, "Back").click();
  await field(ayu, "Message").click();
  await ayu.goBack();
  await expect(tabOf(ayu, "Groups")).toHaveAttribute("aria-selected", "true");
});
