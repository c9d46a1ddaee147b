import { createAccount, signIn } from '@/dev/screenshots/accounts';
import type { Tour } from '@/dev/screenshots/appDriver';
import { seedCards } from '@/dev/seed/seedCards';
import { startDraft } from './newUserTours';

export const tourCards: Tour = async (app) => {
  const sender = await createAccount(app, { isSubscribed: true });
  await seedCards(app.dependencies, sender);
  await signIn(app, sender);
  await app.press('Cards');
  await app.capture('list', 'Scheduled');
  await app.press(/^Ivy, Scheduled/);
  await app.capture('scheduled', 'Recipients');
  await app.press('Change time or recipients', /^Time zone/);
  await app.type('Search city, country or zone', 'london');
  await app.capture('time-zone');
  await app.press(/London/);
  await app.capture('reschedule', /for you\.$/);
  await app.press('Save changes', 'Cancel send');
  await app.capture('cancel', 'Cancel this card?');
  await app.press('Don’t send it', 'Back', /^Uncle Ray/);
  await app.capture('failed', /couldn’t send it/);
  await app.press('Back');
  await app.capture('list-end');
  await startDraft(app, 'Cards', 'Birthday Snapshot');
  await app.type('To', 'Ivy');
  await app.type(
    'Message inside',
    'One whole year of you! We love your giggle and your wobbly first steps.',
  );
  await app.capture('editor', 'Your photo');
  await app.press('Next: choose recipients');
  await app.capture('send-empty', 'Send to');
  await app.press('Add someone');
  await app.type('Email', 'kate@example.com');
  await app.press('Save', 'Schedule');
  await app.capture('schedule', /Living far apart/);
  await app.press(/^Schedule for/);
  await app.capture('list-after-scheduling', 'Next is tomorrow');
  await app.setOffline(true);
  await app.capture('list-offline', 'You’re offline');
};
