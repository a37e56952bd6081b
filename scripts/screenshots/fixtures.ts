import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';
import { listLayoutFaults } from '../../__tests__/browser/listLayoutFaults';
import { PreviewApp } from '../../__tests__/browser/PreviewApp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const ANIMATION_WAIT_MS = 400;
const MAX_FULL_HEIGHT = 3200;

/** How much taller the page must be to show the screen's scrolling body whole. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...document
        .elementsFromPoint(window.innerWidth / 2, window.innerHeight / 2)
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

interface Fixtures {
  app: PreviewApp;
  /** Writes `<name>.png`, and `<name>.full.png` for a screen that scrolls. Fails on a layout fault. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide, { project }) => {
    // Only text is sized in rem, so the root font size acts as the system font scale.
    // The zoom stands in for maxFontSizeMultiplier, which react-native-web ignores.
    const { fontScale = 100 } = project.metadata;
    const css = `
      html { font-size: ${fontScale}% }
      [data-testid="limited-scale-text"] { zoom: ${Math.min(
        1,
        130 / fontScale,
      )} }
      #billing-panel { display: none }`;
    await page.addInitScript(text => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(text);
      document.adoptedStyleSheets = [sheet];
    }, css);
    await provide(new PreviewApp(page));
  },

  captureScreen: async ({ page, viewport }, provide, { project }) => {
    async function writeScreenshot(fileName: string) {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, fileName),
      });
    }

    await provide(async name => {
      await writeScreenshot(`${name}.png`);
      expect.soft(await listLayoutFaults(page), name).toEqual([]);
      const hiddenHeight = await measureHiddenHeight(page);
      if (viewport && hiddenHeight > 0) {
        const height = Math.min(
          MAX_FULL_HEIGHT,
          viewport.height + hiddenHeight,
        );
        await page.setViewportSize({ ...viewport, height });
        await writeScreenshot(`${name}.full.png`);
        await page.setViewportSize(viewport);
      }
    });
  },
});
