import { button, field, openTab, shown } from "@pushtalk/testing/app-page";
import { mailedLink } from "@pushtalk/testing/mailbox";
import { PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { expect, test } from "../support/fixtures";

test("acceptance check 1: registering and opening the link leads to an empty Groups screen", async ({
  open,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const page = await open();
  await button(page, "Create account").click();
  await field(page, "Display name").fill("Ayu");
  await field(page, "Email").fill(` ${email.toUpperCase()} `);
  await field(page, "Password").fill(PASSWORD);
  await field(page, "Confirm password").fill(PASSWORD);
  await button(page, "Create account").click();

  await button(page, "I've verified").click();
  await expect(shown(page, /isn't verified yet/)).toBeVisible();

  const inbox = await page.context().newPage();
  await inbox.goto(await mailedLink(server, email));
  await inbox.close();
  await button(page, "I've verified").click();
  await expect(page.getByRole("heading", { name: "Groups", exact: true })).toBeVisible();
  await expect(shown(page, "No groups yet")).toBeVisible();
});

test("acceptance check 2: an unverified account cannot join, and is offered the email again", async ({
  open,
  server,
}) => {
  const page = await open(await registerPerson(server, "Budi", { verified: false }));
  await button(page, "Later").click();
  await button(page, "Join with code").click();

  await expect(shown(page, "Verify your email first")).toBeVisible();
  await expect(field(page, "Group code")).toHaveCount(0);
  await expect(button(page, /^Resend/)).toBeVisible();
});

test("a login outlasts a reload, and a logout does too", async ({ open, server }) => {
  const { email } = await registerPerson(server, "Citra");
  const page = await open();
  await field(page, "Email").fill(email);
  await field(page, "Password").fill("not the password 1");
  await button(page, "Log in").click();
  await expect(shown(page, "The email or password is wrong.")).toBeVisible();

  await field(page, "Password").fill(PASSWORD);
  await button(page, "Log in").click();
  await expect(shown(page, "No groups yet")).toBeVisible();
  await page.reload();

  await openTab(page, "Profile");
  await button(page, "Log out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Log out" }).click();
  await expect(button(page, "Log in")).toBeVisible();
  await page.reload();
  await expect(button(page, "Log in")).toBeVisible();
});
