import { expect, type Page } from '@playwright/test';

/** Types `query` on Search, then picks the first suggestion and its first pack. */
export async function openOffersThroughSearch(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByTestId('suggestion').first().click();
  await page.getByTestId('pack-card').first().click();
  await expect(page.getByTestId('offer-row').first()).toBeVisible();
}

/** The rendered rows from top to bottom. FlashList recycles rows, so the DOM order differs. */
export function readOfferRows(page: Page) {
  return page.getByTestId('offer-row').evaluateAll((rows: HTMLElement[]) =>
    rows
      .map((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        return { top, bottom, text: row.innerText.replace(/\s+/g, ' ') };
      })
      .sort((first, second) => first.top - second.top),
  );
}

export async function expectOfferRows(page: Page, patterns: RegExp[]) {
  await expect
    .poll(async () => (await readOfferRows(page)).map(({ text }) => text))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
