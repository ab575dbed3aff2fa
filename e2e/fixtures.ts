import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Fails on a console error, an uncaught exception, or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const failures: string[] = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        failures.push(`Request to another origin: ${route.request().url()}`);
        return route.abort("internetdisconnected");
      },
    );
    page.on("console", (message) => {
      if (message.type() === "error") failures.push(`Console error: ${message.text()}`);
    });
    page.on("pageerror", (error) => failures.push(`Uncaught exception: ${error.stack}`));

    await runTest(page);

    expect(failures).toEqual([]);
  },
});
