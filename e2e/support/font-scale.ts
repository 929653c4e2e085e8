import type { Page } from '@playwright/test';

/**
 * Returns CSS that multiplies the size of the page's text, as a phone's font scale does. The DOM does
 * not carry `maxFontSizeMultiplier`, so it skips the tab bar and avatars and overstates other capped text.
 */
export function buildFontScaleCss(page: Page, scale: number): Promise<string> {
  return page.evaluate(multiplier => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir], [dir] > span, input, textarea):not([role="tablist"] *, [aria-hidden="true"] *)',
    );
    const rules = Array.from(elements, element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.font = `${fontSize}/${lineHeight}`;
      const scaledLineHeight =
        lineHeight === 'normal'
          ? lineHeight
          : `calc(${lineHeight} * ${multiplier})`;
      return `[data-font="${element.dataset.font}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: ${scaledLineHeight} !important;
      }`;
    });
    return [...new Set(rules)].join('\n');
  }, scale);
}
