import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';
import {mkdir} from 'node:fs/promises';
import {setTextScale} from './textScale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 350;
const GAP = 16;

// The last variant is the tests' default, so the page is left as it was found.
const VARIANTS = [
  {width: 390, height: 844, colorScheme: 'light', textScale: 1},
  {width: 320, height: 640, colorScheme: 'dark', textScale: 1},
  {width: 430, height: 932, colorScheme: 'light', textScale: 1},
  {width: 390, height: 844, colorScheme: 'light', textScale: 2},
  {width: 390, height: 844, colorScheme: 'dark', textScale: 1},
] as const;

// These rules are about web pages, and have no counterpart on a phone.
const WEB_ONLY_RULES = ['scrollable-region-focusable'];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/**
 * Writes `<name>.png` with the screen side by side in light, 320 wide, 430
 * wide, 200% text and dark, and checks it against WCAG A and AA.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const panels = [];
  let left = 0;
  for (const {width, height, colorScheme, textScale} of VARIANTS) {
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await setTextScale(page, textScale);
    await page.waitForTimeout(textScale === 1 ? 50 : LAYOUT_DELAY_MS);
    panels.push({input: await page.screenshot(), left, top: 0});
    left += width + GAP;
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp({
    create: {
      width: left - GAP,
      height: 932,
      channels: 3,
      background: '#77706A',
    },
  })
    .composite(panels)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}
