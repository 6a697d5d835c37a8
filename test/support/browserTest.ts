import { expect, test as baseTest } from '@playwright/test';
import { AppDriver } from './appDriver';

/** Every browser test also fails on an uncaught error, or on any outside request except /suggest. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const { origin, pathname, protocol } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== baseURL && pathname !== '/suggest') {
        problems.push(request.url());
      }
    });
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
