import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "@pushtalk/testing/browser";

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  // Long enough for a busy machine: only a failing test waits it out.
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    // Tests that compare sound run one at a time, since it stutters on a crowded machine.
    { name: "audio", testDir: "src/audio", workers: 1 },
    { name: "screens", testDir: "src/screens" },
  ],
});
