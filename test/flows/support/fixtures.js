import { test as baseTest, expect } from "@playwright/test";

function isLocalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return ["blob:", "data:"].includes(protocol) || hostname === "localhost";
}

/** Every flow also fails on a console error, an uncaught exception, or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (message.type() === "error") problems.push(message.text());
    });
    page.context().on("request", (request) => {
      if (!isLocalUrl(request.url()))
        problems.push(`Request left localhost: ${request.url()}`);
    });
    // Against the dev server, a saved source file would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
