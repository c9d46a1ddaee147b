import { expect } from '@playwright/test';
import { describeScriptModes, test } from './fixtures';
import { submitDeletionCode, submitDeletionConfirmation, submitDeletionEmail } from './pageActions';

describeScriptModes(() => {
  test('deleting an account on the web ends its links', async ({ page, server, invitation }) => {
    await page.goto(`${server.origin}/site/delete-account`);

    await submitDeletionEmail(page);
    await submitDeletionCode(page, server);
    await submitDeletionConfirmation(page, 'DELETE');
    await page.getByRole('heading', { name: 'Your account has been deleted' }).waitFor();
    await page.goto(invitation.pageUrl);

    await expect(page.getByRole('heading')).toHaveText('This link is no longer available');
  });
});
