import type { Page } from 'playwright-core';

import type { AppDriver } from '../preview/AppDriver';
import type { Device } from './devices';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

export async function setSafeAreaInsets(page: Page, insets: Device['insets']): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** A browser has no on-screen keyboard, so this removes its height from the viewport. */
export async function simulateKeyboard(
  app: AppDriver,
  { viewport, insets, keyboardHeight }: Device,
): Promise<void> {
  await setSafeAreaInsets(app.page, { ...insets, bottom: 0 });
  await app.page.setViewportSize({ ...viewport, height: viewport.height - keyboardHeight });
  await app.finishAnimations();
}

/** react-native-web ignores font scaling, so this scales each text by its `maxFontSizeMultiplier`. */
export async function simulateLargeText(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
    const updates = Array.from(elements, element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
      const scale = allowFontScaling ? maxFontSizeMultiplier : 1;
      return {
        element,
        style: {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: `calc(${lineHeight} * ${scale})`,
        },
      };
    });
    updates.forEach(({ element, style }) => Object.assign(element.style, style));
  });
  await app.finishLayout();
}
