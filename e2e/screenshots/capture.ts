import { expect } from '@playwright/test';

import { getMaxFontScale, lightTheme } from '@/theme/theme';

import { getContrastRatio, MIN_CONTRAST_RATIO } from '../../test/contrast';
import { test as previewTest } from '../support/preview';

const ANIMATION_END_MS = 500;
/** The app does not enlarge the text in these. */
const FIXED_SIZE_TEXT = '[role=tablist] *, [data-testid=keypad] *';

/** A browser ignores the system font scale, so CSS enlarges each text style. */
const createFontScaleCss = fontScale =>
  Object.values(lightTheme.textStyles)
    .map(({ fontSize, lineHeight }) => {
      const scale = Math.min(fontScale, getMaxFontScale(fontSize));
      return `[style*="font-size: ${fontSize}px"]:not(${FIXED_SIZE_TEXT}) {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .concat(`input, textarea { font-size: ${16 * fontScale}px !important; }`)
    .join('\n');

/** Lists each enabled text of the page with its colour and its background. */
const listTextColors = () => {
  const parseChannels = color => color.match(/[\d.]+/g).map(Number);
  const findBackground = element => {
    const channels = parseChannels(getComputedStyle(element).backgroundColor);
    return channels.length === 3
      ? channels
      : findBackground(element.parentElement);
  };
  return [
    ...document.querySelectorAll('#app [dir=auto]:not([aria-disabled] *)'),
  ]
    .filter(element => element.checkVisibility())
    .map(element => ({
      text: element.textContent,
      colors: [
        parseChannels(getComputedStyle(element).color),
        findBackground(element),
      ],
    }));
};

/** `captureScreen` also fails on any text with too little contrast. */
export const test = previewTest.extend({
  captureScreen: async ({ page, fontScale }, runTest, { project }) => {
    const outputDirectory = project.name.replace('-', '/');
    await runTest(async name => {
      if (fontScale > 1) {
        await page.addStyleTag({ content: createFontScaleCss(fontScale) });
      }
      await page.waitForTimeout(ANIMATION_END_MS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });

      const texts = await page.evaluate(listTextColors);
      expect(texts).not.toEqual([]);
      expect(
        texts.filter(
          ({ colors }) => getContrastRatio(...colors) < MIN_CONTRAST_RATIO,
        ),
      ).toEqual([]);
    });
  },
});
