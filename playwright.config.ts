import { defineConfig } from '@playwright/test';
import { DEFAULT_PORT } from './server/defaults';
import { launchOptions, phoneContextOptions } from './test/support/chromium';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
const previewUrl = `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneContextOptions, baseURL: previewUrl, launchOptions, actionTimeout: 20_000 },
  webServer: [
    {
      command: 'npm run server',
      port: DEFAULT_PORT,
      env: { HOST: '127.0.0.1', PORT: String(DEFAULT_PORT) },
      reuseExistingServer: true,
    },
    {
      command: `sirv dist/preview --quiet --host 127.0.0.1 --port ${previewPort}`,
      url: previewUrl,
    },
  ],
});
