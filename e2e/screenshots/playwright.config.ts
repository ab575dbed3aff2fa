import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const port = Number(process.env.PREVIEW_PORT ?? 8082);
const baseURL = `http://localhost:${port}`;

/**
 * `npm run capture:screenshots` writes screenshots/SIZE/SCHEME/STATE.png. To capture a part:
 *
 *     SCHEME=dark SIZES=360x640,844x390 npm run capture:screenshots -- --grep layers
 */
const screenshotProjects = (["light", "dark"] as const)
  .filter((colorScheme) => colorScheme === (process.env.SCHEME ?? colorScheme))
  .map((colorScheme) => ({
    name: `screens-${colorScheme}`,
    testMatch: "*.capture.ts",
    use: { colorScheme },
  }));

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  outputDir: "../../test-results/screenshots",
  timeout: 600_000,
  workers: 2,
  fullyParallel: true,
  use: { ...baseConfig.use, baseURL, timezoneId: "UTC" },
  projects: [
    ...screenshotProjects,
    { name: "docs", testMatch: "docs-images.ts", use: { deviceScaleFactor: 2 } },
  ],
  // A production bundle is faster, and shows no developer overlay on top of an error state.
  webServer: {
    ...baseConfig.webServer,
    command: `npm run dev -- --no-dev --port ${port}`,
    url: baseURL,
  },
});
