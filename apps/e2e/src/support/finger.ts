import type { Locator } from "@playwright/test";

/** Puts a finger on the middle of the target and keeps it there. Playwright itself can only tap. */
export async function touch(target: Locator) {
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing to touch");
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const screen = await page.context().newCDPSession(page);
  await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });

  return {
    async slide(rightPx: number, downPx: number) {
      for (const share of [0.1, 0.3, 0.6, 1]) {
        const touchPoints = [{ x: x + share * rightPx, y: y + share * downPx }];
        await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
      }
    },
    lift: () => screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
    /** As the system does when it takes the gesture for itself. */
    cancel: () => screen.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] }),
  };
}
