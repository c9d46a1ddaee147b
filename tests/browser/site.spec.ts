import { expect } from '@playwright/test';
import { SITE_PAGES } from '@/domain/sitePages';
import { test } from './fixtures';
import { listAxeViolations, listOverflowingElements, recordCspViolations } from './pageChecks';

test.use({ viewport: { width: 320, height: 568 } });

for (const colorScheme of ['light', 'dark'] as const) {
  for (const path of SITE_PAGES) {
    test(`the ${colorScheme} ${path} page has no axe violation, CSP violation or overflow`, async ({
      page,
      server,
    }) => {
      const cspViolations = await recordCspViolations(page);
      await page.emulateMedia({ colorScheme });

      await page.goto(`${server.origin}/site/${path}`);
      await page.getByRole('article').waitFor();

      expect([
        ...(await listAxeViolations(page)),
        ...(await listOverflowingElements(page)),
        ...cspViolations,
      ]).toEqual([]);
    });
  }
}

test('the navigation leads from one site page to another', async ({ page, server }) => {
  await page.goto(`${server.origin}/site/help`);

  await page.getByRole('link', { name: 'Privacy' }).tap();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Your privacy');
});
