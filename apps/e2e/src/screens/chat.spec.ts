import { button, field, shown } from "@pushtalk/testing/app-page";
import { expect, test } from "../support/fixtures";

async function write(page, text) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}

/** From top to bottom: the list reuses its rows, so the page's own order means nothing. */
const expectMessages = (page, bodies) =>
  expect
    .poll(() =>
      page
        .getByTestId("message")
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((row) => row.textContent),
        ),
    )
    .toEqual(bodies.map((body) => expect.stringContaining(body)));

test("two people chat, and the history is there after the server restarts", async ({ crew, open, server }) => {
  const { people } = await crew(["Ayu", "Budi"]);
  const [ayu, budi] = await Promise.all(people.map((person) => open(person, { tab: "Chat" })));
  const bodies = ["Gate <b>3</b> is open", "Siap, 5 menit lagi 🚚", "Written while the server was down"];

  await write(ayu, bodies[0]);
  await expectMessages(budi, bodies.slice(0, 1));
  await write(budi, bodies[1]);
  await expectMessages(ayu, bodies.slice(0, 2));

  await server.restart(async () => {
    await expect(shown(ayu, /You're offline/)).toBeVisible();
    await write(ayu, bodies[2]);
    await expect(shown(ayu, "Sending…")).toBeVisible();
  });

  const newDevice = await open(people[1], { tab: "Chat" });
  for (const page of [ayu, budi, newDevice]) await expectMessages(page, bodies);
  await expect(shown(ayu, "Sending…")).toHaveCount(0);
});
