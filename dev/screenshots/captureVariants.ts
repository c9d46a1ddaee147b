import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Outlasts an entrance animation and a change of layout. */
const SETTLE_DELAY_MS = 450;

/** Runs in the page. A lazy image outside the viewport never loads. */
function areVisibleImagesLoaded(): boolean {
  return Array.from(document.images).every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
  });
}

/** Saves `page` in both colour schemes at both widths, and leaves it light and 390 wide. */
export async function captureVariants(
  page: Page,
  name: string,
  { fullPage = false } = {},
): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForFunction(areVisibleImagesLoaded);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`,
        fullPage,
      });
    }
  }
}
