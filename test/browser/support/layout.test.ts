import { expect, test } from '@playwright/test';
import { expectLargeNamedControls, expectNoHorizontalOverflow } from './layout';

test('reports text past the edge of the window', async ({ page }) => {
  await page.setContent('<p style="width: 2000px">Пример</p>');
  await expect(expectNoHorizontalOverflow(page)).rejects.toThrow('texts outside the window');
});

test('reports a small control', async ({ page }) => {
  await page.setContent('<button style="width: 44px; height: 43px">Да</button>');
  await expect(expectLargeNamedControls(page)).rejects.toThrow('small controls');
});

test('reports a control without a name', async ({ page }) => {
  await page.setContent('<button style="width: 44px; height: 44px"></button>');
  await expect(expectLargeNamedControls(page)).rejects.toThrow('controls without a name');
});
