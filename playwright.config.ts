import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getDevPorts } from './dev/devConfig';

export const PORT_OFFSET = 1000;
const ports = getDevPorts(PORT_OFFSET);

function getDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://localhost:5432/?sslmode=disable',
  );
  url.pathname = '/dobotore_browser_test';
  return url.href;
}

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH?.split(path.delimiter)
    .map(directory => path.join(directory, 'chromium'))
    .find(candidate => existsSync(candidate));

export default defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'build/playwright'),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    // Without Chromium, the installed Google Chrome.
    channel: chromiumPath ? undefined : 'chrome',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic'] },
  },
  webServer: [
    {
      command: `npx tsx dev/backend/startBackend.ts --port-offset ${PORT_OFFSET} --reset-database`,
      cwd: __dirname,
      env: { DATABASE_URL: getDatabaseUrl(), REDIS_URL: '' },
      url: `http://127.0.0.1:${ports.api}/readyz`,
      timeout: 600_000,
    },
    {
      command: `npx vite build dev/preview --mode development --logLevel error && npx vite preview dev/preview --port ${ports.preview}`,
      // A development build keeps React's warnings.
      env: { NODE_ENV: 'development' },
      timeout: 600_000,
      cwd: __dirname,
      url: `http://127.0.0.1:${ports.preview}`,
    },
  ],
});
