import type { Page } from '@playwright/test';

/** Visible text that is raw markup, or that extends past the side of an element that contains it. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 2;
    const faults: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();

    function isOverflowing(
      bounds: DOMRect,
      element: HTMLElement | null,
    ): boolean {
      if (!element) {
        return false;
      }
      const { overflowX, textOverflow, display } = getComputedStyle(element);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') {
        return false;
      }
      const { left, right } = element.getBoundingClientRect();
      const isOutside =
        bounds.left < left - tolerance || bounds.right > right + tolerance;
      return (
        (display !== 'contents' && isOutside) ||
        isOverflowing(bounds, element.parentElement)
      );
    }

    while (walker.nextNode()) {
      const { textContent, parentElement } = walker.currentNode;
      range.selectNodeContents(walker.currentNode);
      const bounds = range.getBoundingClientRect();
      if (bounds.width === 0 || !textContent?.trim()) {
        continue;
      }
      if (/<\/?(b|su[bp]|bar|frac|over|blank|ruby|rt)>|\|/.test(textContent)) {
        faults.push(`raw markup: ${textContent}`);
      } else if (isOverflowing(bounds, parentElement)) {
        faults.push(`overflow: ${textContent}`);
      }
    }
    return faults;
  });
}
