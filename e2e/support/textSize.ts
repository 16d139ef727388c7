import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  type: unknown;
}

/** Doubles the text that is on screen, up to each text's own limit, as a phone's largest setting does. */
export function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    // react-native-web does not pass the scaling props to the DOM, so they are read from React's tree.
    function getMultiplier(element: HTMLElement) {
      const hostFiber: Fiber = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let fiber = hostFiber.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }

    const selector = ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = getMultiplier(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  });
}
