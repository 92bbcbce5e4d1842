import type { Page } from "@playwright/test";

/** Makes the page ask, as on a first visit. The browser's stand-in user then allows it. */
export async function forgetMicrophonePermission(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { targetInfo } = await devTools.send("Target.getTargetInfo");
  const browser = await page.context().browser()?.newBrowserCDPSession();
  await browser?.send("Browser.setPermission", {
    browserContextId: targetInfo.browserContextId,
    permission: { name: "microphone" },
    setting: "prompt",
  });
}
