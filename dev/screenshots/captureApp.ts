import type { Browser } from '@playwright/test';
import { getCurrentStack } from '@/dev/stack/stack';
import { MINUTE_MS } from '@/domain/primitives';
import type { Dependencies } from '@/functions/src/dependencies';
import { createAppDriver, type Tour } from './appDriver';
import { captureVariants } from './captureVariants';
import { tourCards } from './tours/cardTour';
import { tourCatalogue } from './tours/catalogueTour';
import { tourEventList, tourLongText, tourSentEvent, tourThankYous } from './tours/eventTours';
import { tourInvitation, tourSaveTheDate, tourSignIn } from './tours/newUserTours';

const TOURS: Record<string, Tour> = {
  'sign-in': tourSignIn,
  catalogue: tourCatalogue,
  invitation: tourInvitation,
  'save-the-date': tourSaveTheDate,
  'event-list': tourEventList,
  'sent-event': tourSentEvent,
  'thank-yous': tourThankYous,
  cards: tourCards,
  'long-text': tourLongText,
};

/** The first load waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Walks through the app once for each tour whose name matches `pattern`, as a user of its own. */
export async function captureApp(
  browser: Browser,
  dependencies: Dependencies,
  pattern: RegExp,
  savePage = captureVariants,
): Promise<void> {
  const { host, ports } = getCurrentStack();
  for (const [tourName, runTour] of Object.entries(TOURS).filter(([name]) => pattern.test(name))) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      timezoneId: 'America/New_York',
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    let screenCount = 0;
    await page.goto(`http://${host}:${ports.expo}`, { timeout: LOAD_TIMEOUT_MS });
    await runTour(
      createAppDriver(page, dependencies, (name) =>
        savePage(page, `${tourName}-${String(++screenCount).padStart(2, '0')}-${name}`),
      ),
    );
    await page.close();
  }
}
