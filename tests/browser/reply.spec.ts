import { expect, type Page } from '@playwright/test';
import { TEST_NOW } from '@/tests/support/builders';
import { createInvitation, postReply } from '@/tests/support/server/guestPages';
import { describeScriptModes, test } from './fixtures';
import { getAnswer, submitForm, submitJoinForm } from './pageActions';
import { ALL_REPLY_OPTIONS, updateEventLink } from './sampleData';

test.describe('replying', () => {
  test('a "yes" takes two taps', async ({ page, invitation }) => {
    await page.goto(invitation.pageUrl);

    await getAnswer(page, 'Yes').tap();
    await submitForm(page);

    await expect(page.getByRole('heading', { name: 'See you there, Aisha!' })).toBeInViewport();
  });

  test('the steppers set the headcounts and stop at zero', async ({ page, invitation }) => {
    await page.goto(`${invitation.pageUrl}?rsvp=yes`);

    for (const name of ['More adults', 'Fewer children', 'More children']) {
      await page.getByRole('button', { name }).tap();
    }
    await submitForm(page);

    expect(await invitation.readGuest()).toMatchObject({ rsvp: 'yes', adults: 2, kids: 1 });
  });

  test('a child’s name counts that child', async ({ page, server }) => {
    const { pageUrl } = await createInvitation(server, { replyOptions: ALL_REPLY_OPTIONS });
    await page.goto(`${pageUrl}?rsvp=yes`);

    await page.getByLabel('Children’s names').fill('Nico');

    await expect(page.getByRole('textbox', { name: 'Children', exact: true })).toHaveValue('1');
  });

  test('closing the sheet keeps the note', async ({ page, invitation }) => {
    await page.goto(`${invitation.pageUrl}?rsvp=yes`);
    await page.getByLabel('A note for Dana').fill('Back soon');

    await page.getByRole('link', { name: 'Close without replying' }).tap();
    await page.getByLabel('A note for Dana').waitFor({ state: 'hidden' });

    await expect(page.getByLabel('A note for Dana')).toHaveValue('Back soon');
  });

  test('a visible page reports that it was opened', async ({ page, invitation }) => {
    await page.goto(invitation.pageUrl);

    await expect.poll(invitation.readGuest).toMatchObject({ openedAt: TEST_NOW });
  });
});

describeScriptModes(() => {
  test('a typed reply is saved', async ({ page, invitation }) => {
    await page.goto(invitation.pageUrl);

    await getAnswer(page, 'Maybe').tap();
    await page.getByRole('textbox', { name: 'Adults' }).fill('2');
    await page.getByRole('textbox', { name: 'Children' }).fill('');
    await page.getByLabel('A note for Dana').fill('Hello\nthere');
    await submitForm(page);

    expect(await invitation.readGuest()).toMatchObject({
      rsvp: 'maybe',
      adults: 2,
      kids: 0,
      note: 'Hello\nthere',
    });
  });

  test('a reply can be changed', async ({ page, invitation }) => {
    await postReply(invitation.pageUrl, { adults: '3' });
    await page.goto(`${invitation.pageUrl}#reply`);

    await page.getByText('Change my reply').tap();
    await getAnswer(page, 'No').tap();
    await submitForm(page);

    await expect(page.getByRole('status')).toContainText('Your reply: No');
  });

  test('the answers to the host’s questions are confirmed', async ({ page, server }) => {
    const invitation = await createInvitation(server, { replyOptions: ALL_REPLY_OPTIONS });
    await page.goto(`${invitation.pageUrl}?rsvp=yes`);

    await page.getByRole('textbox', { name: 'Children', exact: true }).fill('1');
    await page.getByLabel('Children’s names').fill('Nico');
    await page.getByLabel('We have none').tap();
    await page.getByRole('radio', { name: 'Dropping off' }).tap();
    await page.getByLabel('A number to reach you').fill('(202) 555-0143');
    await page.getByLabel('Pizza or pasta?').fill('Pasta');
    await submitForm(page);

    await expect(page.getByRole('definition')).toHaveText([
      'Nico',
      'None',
      'Dropping off',
      '(202) 555-0143',
      'Pasta',
    ]);
  });

  test('a reply through the event link leads to a personal page', async ({
    page,
    server,
    invitation,
  }) => {
    await page.goto(await updateEventLink({ server, invitation }, 'open'));

    await submitJoinForm(page, 'maya@example.com');

    await expect(page.getByRole('heading', { name: 'See you there, Maya!' })).toBeInViewport();
  });
});

test.describe('the envelope', () => {
  const getCard = (page: Page) => page.locator('picture');

  test('opens for a guest who has not replied', async ({ page, invitation }) => {
    await page.goto(invitation.pageUrl);

    await expect(getCard(page)).toHaveCSS('animation-name', 'raise-card');
  });

  test('leaves the answers on the first screen', async ({ page, invitation }) => {
    await page.goto(invitation.pageUrl);

    await expect(getAnswer(page, 'Yes')).toBeInViewport({ ratio: 1 });
  });

  test('is skipped after a reply', async ({ page, invitation }) => {
    await postReply(invitation.pageUrl);

    await page.goto(invitation.pageUrl);

    await expect(getCard(page)).toHaveCSS('animation-name', 'none');
  });

  test('is skipped under reduced motion', async ({ page, invitation }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    await page.goto(invitation.pageUrl);

    await expect(getCard(page)).toHaveCSS('animation-name', 'none');
  });
});
