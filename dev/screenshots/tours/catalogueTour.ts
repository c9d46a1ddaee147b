import { createAccount, signIn } from '@/dev/screenshots/accounts';
import type { Tour } from '@/dev/screenshots/appDriver';

export const tourCatalogue: Tour = async (app) => {
  await signIn(app, await createAccount(app));
  await app.interruptRequests(/index\.json/, 'stall', async () => {
    await app.press('Catalogue');
    await app.capture('loading');
  });
  await app.capture('invitations', 'Favorites');
  await app.press('Birthday');
  await app.capture('category', 'Teens');
  await app.press(/^Characters, /);
  await app.capture('collection', 'Pick a character');
  await app.press(/^See all/);
  await app.capture('characters', /Tap a face/);
  await app.page
    .getByRole('button', { name: /, \w+ \w+$/ })
    .first()
    .click();
  await app.capture('character', /^From /);
  await app.press('Back', 'Back', 'Back', 'Favorites');
  await app.capture('favorites-empty', /No favorites/);
  await app.press('Show all designs');
  await app.type('Search designs', 'zeppelin');
  await app.capture('no-results', 'No designs match');
  await app.press('Dinosaurs');
  await app.capture('search');
  await app.page
    .getByLabel(/locked$/)
    .first()
    .click();
  await app.press('Favorite');
  await app.capture('preview-locked', 'Use this design');
  await app.press('Close', 'Clear search', 'Save the dates');
  await app.capture('save-the-dates');
  await app.page.getByRole('tab', { name: 'Cards' }).first().click();
  await app.capture('cards');
  await app.setOffline(true);
  await app.capture('offline', 'You’re offline');
};
