import { test as baseTest } from '@playwright/test';
// The server imports these lazily, and Playwright compiles only what is imported statically.
import '@/functions/src/images/renderCard';
import '@/functions/src/images/renderKeepsake';
import { createTestServer } from '@/tests/support/server/createTestServer';
import { createInvitation } from '@/tests/support/server/guestPages';
import type { EventContext } from './sampleData';

export const CARD_IMAGE_URLS = '**/images/**';

export const test = baseTest.extend<EventContext>({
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

/** Declares the tests of `declareTests` twice: with JavaScript on and off. */
export function describeScriptModes(declareTests: () => void) {
  for (const javaScriptEnabled of [true, false]) {
    test.describe(`with JavaScript ${javaScriptEnabled ? 'on' : 'off'}`, () => {
      test.use({ javaScriptEnabled });
      declareTests();
    });
  }
}
