import { expect } from '@playwright/test';
import { captureVariants } from '@/dev/screenshots/captureVariants';
import { createEmailHtml, EMAIL_STATES } from '@/tests/browser/emailStates';
import { openPageState, PAGE_STATES } from '@/tests/browser/pageStates';
import { CARD_IMAGE_URLS, test } from '../browser/fixtures';

function toFileName(prefix: string, name: string) {
  return `${prefix} ${name}`.toLowerCase().replace(/\W+/g, '-');
}

test.beforeEach(async ({ page }) => {
  await page.unroute(CARD_IMAGE_URLS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
});

for (const name of Object.keys(PAGE_STATES)) {
  test(`page: ${name}`, async ({ page, server }) => {
    await openPageState(page, server, name);

    await expect(page.locator('h1')).toBeAttached();
    await captureVariants(page, toFileName('page', name), { fullPage: true });
  });
}

for (const name of Object.keys(EMAIL_STATES)) {
  test(`email: ${name}`, async ({ page, server }) => {
    await page.setContent(await createEmailHtml(server, name));

    await expect(page.locator('h1')).toBeAttached();
    await captureVariants(page, toFileName('email', name), { fullPage: true });
  });
}
