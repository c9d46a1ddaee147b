import { expect } from '@playwright/test';
import { postForm } from '@/tests/support/server/guestPages';
import { test } from './fixtures';
import { submitForm } from './pageActions';

test.use({ javaScriptEnabled: false });

test.describe('opting out', () => {
  test('starts from the invitation', async ({ page, server, invitation }) => {
    await page.goto(invitation.pageUrl);
    await page.getByRole('link', { name: 'Opt out of emails' }).tap();
    await page.waitForURL('**/opt-out');

    await submitForm(page, 'Stop emails');

    expect((await server.database.getSuppression('aisha@example.com').get()).exists).toBe(true);
  });

  test('is undone on the same page', async ({ page, invitation }) => {
    await postForm(`${invitation.pageUrl}/opt-out`, { intent: 'optOut' });
    await page.goto(`${invitation.pageUrl}/opt-out`);

    await submitForm(page, 'Undo');

    await expect(page.getByRole('heading')).toHaveText('Emails are back on');
  });
});
