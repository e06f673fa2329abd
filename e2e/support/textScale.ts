import type {Page} from '@playwright/test';

interface Fiber {
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
  return: Fiber | null;
}

/**
 * Scales text as a phone's text size setting does. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the
 * React element that rendered each text node.
 */
export function setTextScale(page: Page, textScale: number): Promise<void> {
  return page.evaluate(scale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'),
    ];
    for (const element of elements) {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.baseFont ??= `${fontSize} ${lineHeight}`;
      const [baseSize, baseLineHeight] = element.dataset.baseFont
        .split(' ')
        .map(parseFloat);
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let limit: number | undefined;
      for (let depth = 0; fiber && depth < 6 && limit === undefined; depth++) {
        const props = fiber.memoizedProps;
        limit =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        fiber = fiber.return;
      }
      if (limit !== 1) {
        const factor = Math.min(scale, limit ?? scale);
        element.style.fontSize = `${baseSize * factor}px`;
        element.style.lineHeight = baseLineHeight
          ? `${baseLineHeight * factor}px`
          : '';
      }
    }
  }, textScale);
}
