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
      const node = walker.currentNode;
      // Spaces are skipped, because one may hang past the end of a line.
      for (const { 0: text, index } of (node.textContent ?? '').matchAll(
        /\S+/g,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const bounds = range.getBoundingClientRect();
        if (/<\/?(b|su[bp]|bar|frac|over|blank|ruby|rt)>|\|/.test(text)) {
          faults.push(`raw markup: ${text}`);
        } else if (
          bounds.width > 0 &&
          isOverflowing(bounds, node.parentElement)
        ) {
          faults.push(`overflow: ${text}`);
        }
      }
    }
    return faults;
  });
}
