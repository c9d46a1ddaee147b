import { test as baseTest, type Page } from '@playwright/test';
// The server imports this lazily, and Playwright compiles only what is imported statically.
import '@/functions/src/images/renderCard';
import { createTestServer, type TestServer } from '@/tests/support/server/createTestServer';
import { createInvitation } from '@/tests/support/server/guestPages';

export const CARD_IMAGE_URLS = '**/images/**';

export interface Fixtures {
  server: TestServer;
  invitation: Awaited<ReturnType<typeof createInvitation>>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await createTestServer();
    await use(server);
    await server.close();
  },
  // Rendering a card in every test would double the duration of the suite.
  page: async ({ page }, use) => {
    await page.route(CARD_IMAGE_URLS, (route) => route.abort());
    await use(page);
  },
  invitation: async ({ server }, use) => {
    await use(await createInvitation(server, { rsvpDeadline: '2027-05-11T03:59:59.999Z' }));
  },
});

export function getAnswer(page: Page, name: 'Yes' | 'Maybe' | 'No') {
  return page.getByRole('radio', { name });
}

/** Taps a submit button and waits until the next page has loaded. */
export async function submitForm(page: Page, name = 'Send reply') {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).tap()]);
}
