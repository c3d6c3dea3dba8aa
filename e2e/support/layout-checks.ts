import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns the visible text that the window or a clipping ancestor cuts off. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;

    function isClipped(text: DOMRect, element: Element): boolean {
      // A font's line box is taller than its glyphs, so only the middle of a line must show.
      const lineMargin = parseFloat(getComputedStyle(element).fontSize) / 2;
      let scrollsX = false;
      let scrollsY = false;
      for (let parent: Element | null = element; parent; parent = parent.parentElement) {
        const { overflowX, overflowY, position } = getComputedStyle(parent);
        scrollsX ||= overflowX === 'auto';
        scrollsY ||= overflowY === 'auto';
        if (overflowX === 'visible' && position !== 'fixed') continue;
        const box = parent.getBoundingClientRect();
        const overflowWidth = Math.max(box.left - text.left, text.right - box.right);
        const overflowHeight = Math.max(box.top - text.top, text.bottom - box.bottom);
        if (!scrollsX && overflowWidth > TOLERANCE_PX) return true;
        if (!scrollsY && overflowHeight > lineMargin) return true;
      }
      return false;
    }

    function getWordRects(node: Node): DOMRect[] {
      return [...(node.textContent ?? '').matchAll(/\S+/g)].map((word) => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return range.getBoundingClientRect();
      });
    }

    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element?.checkVisibility({ opacityProperty: true })) continue;
      if (element.closest('[aria-hidden=true]')) continue;
      if (getWordRects(node).some((rect) => isClipped(rect, element)))
        clippedTexts.push(node.textContent ?? '');
    }
    if (document.documentElement.scrollWidth > window.innerWidth) clippedTexts.push('The page');
    return clippedTexts;
  });
}

export async function findSeriousAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The browser drops `accessibilityHint`, which carries a row's subtitle on a phone. A poem is
    // labeled with its reading, because screen readers mispronounce the written text.
    .disableRules('label-content-name-mismatch')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
