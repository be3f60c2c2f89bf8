import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Grows each text as a phone does. The web drops `maxFontSizeMultiplier`, so it is read from React's tree. */
export function scaleText(page: Page, scale: number) {
  return page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) return;
    const limitOf = (element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return scale;
    };
    const rules = [...document.querySelectorAll('body [dir=auto], [dir=auto] *, input, textarea')].map(
      (element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const grown = (size) => `${parseFloat(size) * Math.min(scale, limitOf(element))}px !important`;
        element.setAttribute('data-text', String(index));
        return `[data-text="${index}"] { font-size: ${grown(fontSize)}; line-height: ${grown(lineHeight)} }`;
      },
    );
    const sheet = Object.assign(document.createElement('style'), { id: 'text-scale' });
    sheet.textContent = rules.join('\n');
    document.head.append(sheet);
  }, scale);
}

/** Text that leaves the screen or is cut by a box. Text that scrolls into view or ends in "…" is whole. */
export function clippedText(page: Page) {
  return page.evaluate(() => {
    const faults = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
    const isCut = (text) => {
      const range = document.createRange();
      // A space at the end of a wrapped line may hang outside its box, so only words are measured.
      const words = [...text.textContent.matchAll(/\S+/g)].map(({ index, 0: word }) => {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        // Half a figure reads as another number.
        if (/^\$?[\d,.]{2,12}$/.test(word) && range.getClientRects().length > 1)
          faults.push(`split: ${word}`);
        return range.getBoundingClientRect();
      });
      let left = Math.min(...words.map((word) => word.left));
      let right = Math.max(...words.map((word) => word.right));
      let [top, bottom] = [words[0].top, words.at(-1).bottom];
      let [scrollsX, scrollsY] = [false, false];
      for (let box = text.parentElement; box !== document.body; box = box.parentElement) {
        const style = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none') {
          ({ left, right, top, bottom } = edge);
          if (edge.width < 12) return true;
        }
        scrollsX ||= /auto|scroll/.test(style.overflowX);
        scrollsY ||= /auto|scroll/.test(style.overflowY);
        if (style.overflowX !== 'hidden' && style.overflowY !== 'hidden') continue;
        if (!scrollsX && (left < edge.left - 2 || right > edge.right + 2)) return true;
        if (!scrollsY && (top < edge.top - 4 || bottom > edge.bottom + 4)) return true;
      }
      return !scrollsX && (left < -2 || right > innerWidth + 2);
    };
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      const isShown =
        text.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !text.parentElement.closest('[aria-hidden=true]');
      if (isShown && text.textContent.trim() && isCut(text)) faults.push(`cut: ${text.textContent}`);
    }
    return faults;
  });
}

export async function seriousAxeFindings(page: Page) {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'] }).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
}
