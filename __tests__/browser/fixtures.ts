import { test as baseTest, expect, type Page } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** Provides an app on `page`, and fails the test if it logs an error or a warning. */
async function provideApp(
  page: Page,
  provide: (app: PreviewApp) => Promise<void>,
): Promise<void> {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  const app = new PreviewApp(page);
  await app.launch();
  await provide(app);
  expect(problems).toEqual([]);
}

export const test = baseTest.extend<{ phone: PreviewApp; tablet: PreviewApp }>({
  phone: ({ page }, provide) => provideApp(page, provide),
  tablet: async ({ browser }, provide) => {
    const context = await browser.newContext({
      viewport: { width: 820, height: 1180 },
    });
    await provideApp(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
