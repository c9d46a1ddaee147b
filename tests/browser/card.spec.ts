import { expect } from '@playwright/test';
import sharp from 'sharp';
import { TEST_NOW } from '@/tests/support/builders';
import { describeScriptModes, test } from './fixtures';
import { createSentCard } from './sampleData';

describeScriptModes(() => {
  test('a card opens from its email', async ({ page, server }) => {
    await createSentCard(server);
    await server.runDeliveryJobs();
    await page.setContent(server.relay.messages[0].html);

    await page.getByRole('link', { name: 'Open your card' }).tap();

    await expect(page.getByText('One whole year of you!')).toBeInViewport();
  });

  test('a card is saved as a JPEG', async ({ page, server }) => {
    await page.goto((await createSentCard(server)).pageUrl);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'Save this card' }).tap(),
    ]);

    expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'jpeg' });
  });
});

test('a visible card reports that it was opened', async ({ page, server }) => {
  const card = await createSentCard(server);

  await page.goto(card.pageUrl);

  await expect.poll(card.readRecipient).toMatchObject({ openedAt: TEST_NOW });
});
