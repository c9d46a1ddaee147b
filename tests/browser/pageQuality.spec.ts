import { expect } from '@playwright/test';
import { LIMITS } from '@/domain/limits';
import { createInvitation, postReply } from '@/tests/support/server/guestPages';
import { CARD_IMAGE_URLS, test } from './fixtures';
import { buildLongestText } from './longestText';
import { listAxeViolations, listOverflowingElements, recordCspViolations } from './pageChecks';
import { PAGE_STATES } from './pageStates';

test.describe('a visit on a phone', () => {
  test('downloads only the page and the small card image', async ({ page, invitation }) => {
    const contentTypes: string[] = [];
    page.on('response', (response) => {
      if (response.request().method() === 'GET')
        contentTypes.push(response.headers()['content-type']);
    });
    await page.unroute(CARD_IMAGE_URLS);

    await page.goto(invitation.pageUrl);

    expect(contentTypes).toEqual(['text/html; charset=UTF-8', 'image/avif']);
  });
});

test.describe('no axe or CSP violation', () => {
  for (const [expectedText, steps] of Object.entries(PAGE_STATES)) {
    test(expectedText, async ({ page, server, invitation }) => {
      const cspViolations = await recordCspViolations(page);

      for (const step of steps) await step({ page, server, invitation });
      await page.getByText(expectedText).waitFor();

      expect([...(await listAxeViolations(page)), ...cspViolations]).toEqual([]);
    });
  }

  test('desktop', async ({ page, invitation }) => {
    const cspViolations = await recordCspViolations(page);
    await page.setViewportSize({ width: 1280, height: 800 });

    await page.goto(`${invitation.pageUrl}?rsvp=yes`);

    expect([...(await listAxeViolations(page)), ...cspViolations]).toEqual([]);
  });
});

for (const [script, sample] of Object.entries({
  'unbroken Latin': 'W',
  Arabic: 'عيد ميلاد سعيد ',
})) {
  test.describe(`the longest ${script} text at 320 px`, () => {
    test.use({ viewport: { width: 320, height: 568 } });

    test('fits the page and the reply sheet', async ({ page, server }) => {
      const { pageUrl } = await createInvitation(server, buildLongestText(sample));

      await page.goto(`${pageUrl}?rsvp=yes`);

      expect(await listOverflowingElements(page)).toEqual([]);
    });

    test('fits the confirmation', async ({ page, server }) => {
      const { pageUrl } = await createInvitation(server, buildLongestText(sample));
      await postReply(pageUrl, { note: ''.padEnd(LIMITS.replyNoteLength, sample) });

      await page.goto(`${pageUrl}?rsvp=maybe`);

      expect(await listOverflowingElements(page)).toEqual([]);
    });

    test('fits the email', async ({ page, server }) => {
      await createInvitation(server, buildLongestText(sample));
      await server.runDeliveryJobs();

      await page.setContent(server.relay.messages[0].html);

      expect(await listOverflowingElements(page)).toEqual([]);
    });
  });
}
