import { randomInt } from 'node:crypto';
import { createAccount, readSignInCode, signIn } from '@/dev/screenshots/accounts';
import type { AppDriver, Tour } from '@/dev/screenshots/appDriver';
import { addCalendarDays } from '@/domain/localDateTime';
import { getCurrentInstant } from '@/domain/primitives';

export const tourSignIn: Tour = async (app) => {
  const email = `noor.${randomInt(1000, 10_000)}@example.com`;
  await app.capture('start', 'Email me a code');
  await app.type('Email', email);
  await app.interruptRequests(/requestCode/, 'fail', async () => {
    await app.press('Email me a code');
    await app.capture('error', /couldn’t reach/);
  });
  await app.press('Try again');
  await app.type('6-digit code', '000000');
  await app.capture('wrong-code', /isn’t right/);
  await app.type('6-digit code', await readSignInCode(email));
  await app.capture('name', 'What’s your name?');
  await app.type('Your name', 'Noor Hassan');
  await app.press('Continue');
  await app.capture('events-empty', 'No events yet');
  await app.press('Cards');
  await app.capture('cards-empty', 'No cards yet');
  await app.press('Account');
  await app.capture('account-free', 'Sign out');
  await app.press('See plans');
  await app.capture('paywall', /^Get Plus for/);
  await app.setOffline(true);
  await app.capture('paywall-offline', 'You’re offline');
};

export async function startDraft(app: AppDriver, kindTab: string, title: string): Promise<void> {
  await app.press('Catalogue');
  // Until the catalogue has loaded, the only tab named Cards is in the tab bar.
  await app.page.getByRole('tab', { name: 'Invitations' }).waitFor();
  await app.page.getByRole('tab', { name: kindTab }).first().click();
  await app.type('Search designs', title);
  await app.press(title, 'Use this design');
}

async function pickDate(app: AppDriver, daysFromToday: number): Promise<void> {
  await app.press(/^Date, /);
  await app.type('Choose a date', addCalendarDays(getCurrentInstant().slice(0, 10), daysFromToday));
  await app.press('OK');
}

export const tourInvitation: Tour = async (app) => {
  await signIn(app, await createAccount(app));
  await startDraft(app, 'Invitations', 'Dino Roar');
  await app.press('Next: add guests');
  await app.capture('editor-error', 'Give your event a title.');
  await app.type('Title', 'Theo is turning 4');
  await app.type('Location', '48 Fernhollow Lane');
  await pickDate(app, 20);
  await app.press(/^Reply options/);
  await app.capture('reply-options', 'Ask your guests');
  await app.press('Add your own question');
  await app.type('Your question 1', 'Pizza or pasta?');
  await app.press('Add a gift or registry link');
  await app.type('Gift or registry link 1', 'our list');
  await app.press('Done');
  await app.capture('reply-options-error', /isn’t complete/);
  await app.type('Gift or registry link 1', 'example.com/theo');
  await app.press('Done');
  await app.capture('editor');
  await app.press('Next: add guests');
  await app.capture('guests-empty', 'Who’s coming?');
  await app.press('Share a link instead');
  await app.capture('link-offer', 'Turn on the link');
  await app.press('Close', 'Import contacts');
  await app.capture('contacts', /Select the people/);
  await app.press('Close', 'More ways to add', 'Paste a list or pick a CSV');
  await app.capture('list-import', 'Pick a CSV file');
  await app.type(
    'Names, emails and numbers',
    'Maya Patel, maya@example.com\nBen Carter (202) 555-0143\nJo Reyes jo@example\nGrace Kim <grace@example.com>',
  );
  await app.press('Review');
  await app.capture('list-review', '3 guests found');
  await app.press('Add 3 guests');
  await app.capture('guests', 'Tap or swipe to edit');
  await app.press('Next: review and send');
  await app.capture('send', 'What guests get');
  await app.press('Send me a test');
  await app.capture('send-test', /A test is on its way/);
  await app.setOffline(true);
  await app.capture('send-offline', 'You’re offline');
  await app.setOffline(false);
  await app.press('Send 3 invitations');
  await app.capture('dashboard-empty', '3 invitations sent');
  for (const [name, label] of [
    ['potluck', /^Potluck/],
    ['polls-locked', /^Polls/],
    ['board', /^Messages/],
    ['party-day', 'Party day'],
    ['co-hosts-locked', 'Co-host'],
  ] as const) {
    await app.press(label);
    await app.capture(`${name}-empty`);
    await app.press('Back');
  }
  await app.press('Share invitation');
  await app.capture('share-off', 'Turn on the link');
  await app.press('Turn on the link');
  await app.capture('share', 'Scan to reply');
};

export const tourSaveTheDate: Tour = async (app) => {
  await signIn(app, await createAccount(app));
  await startDraft(app, 'Save the dates', 'Hand-Tied');
  await app.type('Title', 'Kate and Rob');
  await pickDate(app, 240);
  await app.capture('editor');
  await app.press('Next: add guests', 'Add guest');
  await app.type('Name', 'Maya Patel');
  await app.type('Email', 'maya@example.com');
  await app.capture('add-guest');
  await app.press('Save guest', 'Next: review and send');
  await app.capture('send', 'What guests get');
  await app.press('Send 1 save-the-date');
  await app.capture('dashboard', '1 save-the-date sent');
  await app.press('Send the invitation');
  await app.capture('choose-design', 'Favorites');
};
