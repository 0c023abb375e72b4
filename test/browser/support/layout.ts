import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'tab', 'textbox', 'searchbox'] as const;

/** Gives the page the insets of an iPhone with a notch. */
export async function emulateSafeAreas(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

/** Fails on text past either edge of the window. The map, which pans, is exempt. */
export async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const overflowingTexts = await page
    .getByText(/[\dа-я]/i)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (
            !element.closest('.map-root') &&
            (left < 0 || right > document.documentElement.clientWidth)
          );
        })
        .map((element) => element.textContent),
    );
  expect(overflowingTexts, 'texts outside the window').toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), 'page width').toBe(
    page.viewportSize().width,
  );
}

export async function expectLargeNamedControls(page: Page): Promise<void> {
  function locateControls(name?: RegExp) {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((union, locator) =>
      union.or(locator),
    );
  }

  const controls = await locateControls().evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      sizePx: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
  expect(controls, 'controls').not.toEqual([]);
  expect(
    controls.filter(({ sizePx }) => sizePx < MIN_TARGET_SIZE_PX),
    'small controls',
  ).toEqual([]);
  expect(await locateControls(/^\s*$/).count(), 'controls without a name').toBe(0);
}
