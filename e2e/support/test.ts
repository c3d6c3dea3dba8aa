import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ expectedErrorText: string | null }>({
  expectedErrorText: [null, { option: true }],
  page: async ({ page, baseURL, expectedErrorText }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) errors.push(`Request to ${url}`);
    });
    await runTest(page);
    expect(
      errors.filter((error) => !(expectedErrorText && error.includes(expectedErrorText))),
    ).toEqual([]);
  },
});
