import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

const VARIANTS = [
  { viewport: PHONE, colorScheme: 'light', fontScale: 100 },
  { viewport: PHONE, colorScheme: 'dark', fontScale: 100 },
  { viewport: PHONE, colorScheme: 'light', fontScale: 200 },
  { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 100 },
  { viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 200 },
  { viewport: TABLET, colorScheme: 'light', fontScale: 100 },
  { viewport: TABLET, colorScheme: 'dark', fontScale: 100 },
] as const;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: './seedRates.ts',
  fullyParallel: true,
  timeout: 900_000,
  projects: [
    ...VARIANTS.map(({ viewport, colorScheme, fontScale }) => ({
      name: `${viewport.width}-${colorScheme}-${fontScale}`,
      testMatch: 'screens.spec.ts',
      metadata: { fontScale },
      use: { viewport, colorScheme },
    })),
    { name: 'bank', testMatch: 'bank.spec.ts', use: { viewport: SMALL_PHONE } },
  ],
});
