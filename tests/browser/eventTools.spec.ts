import { expect, type Page } from '@playwright/test';
import { postForm } from '@/tests/support/server/guestPages';
import { describeScriptModes, test } from './fixtures';
import { submitForm, submitPost } from './pageActions';
import { addPoll, addPosts, addPotluckItem } from './sampleData';

function getVoteCounts(page: Page) {
  return page.getByText(/^\d+ votes?$/);
}

describeScriptModes(() => {
  test.describe('the potluck', () => {
    test('an item is claimed', async ({ page, server, invitation }) => {
      await addPotluckItem({ server, invitation }, 'Juice', 3);
      await page.goto(invitation.pageUrl);

      await submitForm(page, 'I’ll bring it');

      await expect(page.getByText('You · 2 more needed')).toBeInViewport();
    });

    test('a claim is changed', async ({ page, server, invitation }) => {
      const itemId = await addPotluckItem({ server, invitation }, 'Juice', 3);
      await postForm(`${invitation.pageUrl}/potluck`, { itemId, qty: '1' });
      await page.goto(`${invitation.pageUrl}#item-${itemId}`);

      await page.getByLabel('How many: Juice').selectOption('2');
      await submitForm(page, 'Update');

      await expect(page.getByText('You (2) · 1 more needed')).toBeInViewport();
    });

    test('a claim is released', async ({ page, server, invitation }) => {
      const itemId = await addPotluckItem({ server, invitation }, 'Juice', 3);
      await postForm(`${invitation.pageUrl}/potluck`, { itemId, qty: '1' });
      await page.goto(invitation.pageUrl);

      await submitForm(page, 'I can’t now');

      await expect(page.getByText('3 needed')).toBeInViewport();
    });
  });

  test.describe('a poll', () => {
    test('a vote is confirmed', async ({ page, server, invitation }) => {
      await addPoll({ server, invitation });
      await page.goto(invitation.pageUrl);

      await page.getByText('Fossil cookies').tap();
      await submitForm(page, 'Vote');

      await expect(
        page.getByRole('radio', { name: 'Fossil cookies 1 vote', checked: true }),
      ).toBeInViewport();
    });

    test('a changed vote counts once', async ({ page, server, invitation }) => {
      const pollId = await addPoll({ server, invitation });
      await postForm(`${invitation.pageUrl}/polls`, { pollId, optionIndex: '0' });
      await page.goto(invitation.pageUrl);

      await page.getByText('Volcanoes').tap();
      await submitForm(page, 'Change vote');

      await expect(getVoteCounts(page)).toHaveText(['0 votes', '0 votes', '1 vote']);
    });
  });

  test.describe('the message board', () => {
    test.beforeEach(({ server, invitation }) =>
      addPosts(
        { server, invitation },
        Array.from({ length: 12 }, (_, index) => `Post ${index}`),
      ),
    );

    test('a new post is shown', async ({ page, invitation }) => {
      await page.goto(invitation.pageUrl);

      await submitPost(page, 'Ava & Mia <3');

      await expect(page.getByRole('listitem').getByText('Ava & Mia <3')).toBeInViewport();
    });

    test('earlier posts are on the next page', async ({ page, invitation }) => {
      await page.goto(invitation.pageUrl);

      await page.getByRole('link', { name: 'Earlier messages' }).tap();

      await expect(page.locator('#board li p')).toHaveText(['Post 0', 'Post 1']);
    });
  });
});
