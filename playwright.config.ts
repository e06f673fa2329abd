import {execFileSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {PREVIEW_URL} from './dev/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

export default defineConfig({
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 45_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromiumPath},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testDir: 'e2e', testMatch: '*.screenshots.ts'},
  ],
  webServer: {
    command: 'npm run dev',
    // This redirects to the bundle, so it answers once Metro has built it.
    url: `${PREVIEW_URL}/preview.js`,
    reuseExistingServer: true,
    timeout: 900_000,
  },
});
