import { expect } from '@playwright/test';
import { LIMITS } from '@/domain/limits';
import { HOUR_MS } from '@/domain/primitives';
import { buildRecipients } from '@/tests/support/builders';
import { createInvitation, postReply } from '@/tests/support/server/guestPages';
import { createEmailHtml, EMAIL_STATES } from './emailStates';
import { CARD_IMAGE_URLS, test } from './fixtures';
import { buildLongestCard, buildLongestText, createLongestEvent } from './longestText';
import { listAxeViolations, listOverflowingElements, recordCspViolations } from './pageChecks';
import { openPageState, PAGE_STATES } from './pageStates';
import {
  addGuestActivity,
  addPosts,
  ALL_REPLY_OPTIONS,
  buildClassGuests,
  createSentCard,
} from './sampleData';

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

  test('is under 14 kB with 500 attendees, 200 posts, a poll and a potluck', async ({ server }) => {
    const invitation = await createInvitation(server, {
      guests: buildClassGuests(),
      replyOptions: ALL_REPLY_OPTIONS,
    });
    await addPosts({ server, invitation }, Array(200).fill('See you all there!'));
    server.clock.advance(HOUR_MS);
    await addGuestActivity({ server, invitation });
    const publicNames = Object.fromEntries(
      buildRecipients(500).map(({ id }) => [id, id.slice(0, 6)]),
    );
    await server.database.getAttendees(invitation.eventId).update({ publicNames });

    const { headers } = await fetch(invitation.pageUrl, { headers: { 'Accept-Encoding': 'br' } });

    expect(parseInt(headers.get('Content-Length')!)).toBeLessThan(14_000);
  });
});

test.describe('no axe or CSP violation', () => {
  for (const name of Object.keys(PAGE_STATES)) {
    test(name, async ({ page, server }) => {
      const cspViolations = await recordCspViolations(page);

      await openPageState(page, server, name);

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
      const { pageUrl } = await createLongestEvent(server, sample);

      await page.goto(`${pageUrl}?rsvp=yes`);

      expect(await listOverflowingElements(page)).toEqual([]);
    });

    test('fits the confirmation', async ({ page, server }) => {
      const { pageUrl } = await createInvitation(server, {
        ...buildLongestText(sample),
        replyOptions: ALL_REPLY_OPTIONS,
      });
      await postReply(pageUrl, {
        note: ''.padEnd(LIMITS.replyNoteLength, sample),
        allergies: ''.padEnd(LIMITS.answerLength, sample),
      });

      await page.goto(`${pageUrl}?rsvp=maybe`);

      expect(await listOverflowingElements(page)).toEqual([]);
    });

    test('fits the invitation email', async ({ page, server }) => {
      await createInvitation(server, buildLongestText(sample));
      await server.runDeliveryJobs();

      await page.setContent(server.relay.messages[0].html);

      expect(await listOverflowingElements(page)).toEqual([]);
    });
  });
}

test.describe('the longest unbroken text at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('fits the card page', async ({ page, server }) => {
    const { pageUrl } = await createSentCard(server, buildLongestCard('W'));

    await page.goto(pageUrl);

    expect(await listOverflowingElements(page)).toEqual([]);
  });

  test('fits every email', async ({ page, server }) => {
    test.slow();
    const note = 'W'.repeat(LIMITS.hostMessageLength);

    for (const name of Object.keys(EMAIL_STATES)) {
      const event = buildLongestText('W');
      await page.setContent(await createEmailHtml(server, name, { event, note }));

      expect.soft(await listOverflowingElements(page), name).toEqual([]);
    }
  });
});
