import { createAccount, signIn } from '@/dev/screenshots/accounts';
import type { AppDriver, Tour } from '@/dev/screenshots/appDriver';
import { FREE_HOST_EVENTS, type SampleEvent } from '@/dev/seed/sampleEvents';
import { seedEvent } from '@/dev/seed/seedEvents';
import { seedPoll, seedPotluckAndBoard } from '@/dev/seed/seedEventTools';
import type { TestAccount } from '@/dev/seed/testAccounts';
import { EMPTY_ANSWERS } from '@/domain/answers';
import type { DraftEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { inviteCoHost } from '@/functions/src/coHosts/inviteCoHost';

const PARTY: SampleEvent = {
  designId: 'dino-roar',
  title: 'Theo is turning 4',
  location: '48 Fernhollow Lane',
  details: 'Dino dig in the garden, then cake.',
  daysUntilStart: 12,
  guestCounts: { yes: 14, maybe: 2, no: 3, pending: 5 },
  isChildParty: true,
};

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Rosa y Vega';

async function createParty(
  app: AppDriver,
  sample: SampleEvent,
  displayName?: string,
): Promise<{ host: TestAccount; event: DraftEvent }> {
  const host = await createAccount(app, { isSubscribed: true, displayName });
  const event = await seedEvent(app.dependencies, host, sample);
  await seedPotluckAndBoard(app.dependencies, event);
  await seedPoll(app.dependencies, event);
  return { host, event };
}

async function changeGuest(
  { dependencies }: AppDriver,
  event: DraftEvent,
  index: number,
  changes: Partial<Guest>,
): Promise<void> {
  await dependencies.database
    .getGuests(event.id)
    .doc(event.draftGuests[index]?.id ?? '')
    .update(changes);
}

async function captureTools(app: AppDriver): Promise<void> {
  for (const [name, label, expectedText] of [
    ['guests', /^Guests, /, /^Pending/],
    ['potluck', /^Potluck, /, 'Still needed'],
    ['polls', /^Polls, /, 'Leading'],
    ['board', /^Messages, /, /folding table/],
    ['party-day', 'Party day', 'Arrivals'],
  ] as const) {
    await app.press(label);
    await app.capture(name, expectedText);
    await app.press('Back');
  }
}

export const tourSentEvent: Tour = async (app) => {
  const { host, event } = await createParty(app, PARTY);
  await changeGuest(app, event, 23, {
    delivery: { status: 'bounced', failureReason: 'badMailbox' },
  });
  await signIn(app, host);
  await app.press(/^Next up/);
  await app.capture('dashboard', 'Latest replies');
  await captureTools(app);
  await app.press(/^Follow up with/);
  await app.capture('follow-up', 'Will get a reminder');
  await app.press(/^Send \d reminders/, /^Guests, /, 'Fix');
  await app.capture('guest-failed', 'Copy link');
  await app.press('Close', /^Aisha Bello, Yes/);
  await app.capture('guest', 'Copy link');
  await app.press('Change their reply');
  await app.capture('record-reply', 'Save reply');
  await app.type('Children’s names', 'Finn');
  await app.press('Save reply', 'Back');
  await app.capture('duplicate-child', /counted twice/);
  await app.press('Count once', 'Co-host', 'Add a co-host');
  await app.type('Their email', `sam.${host.email}`);
  await app.press('Send invitation');
  await app.capture('co-hosts', 'Invited');
  await app.press('Back', 'Edit details');
  await app.type('Location', 'Elm Park');
  await app.press('Save changes');
  await app.capture('edit-review', 'What’s changed');
  await app.press('Save and notify guests', 'More options');
  await app.capture('menu', 'Cancel event');
  await app.press('Message guests');
  await app.type('Your message', 'Park at the back.');
  await app.interruptRequests(/messageGuests/, 'fail', async () => {
    await app.press(/^Send to/);
    await app.capture('message-error', /couldn’t reach/);
  });
  await app.press(/^Send to/, 'More options', 'Close');
  await app.setOffline(true);
  await app.capture('dashboard-offline', 'You’re offline');
  await app.press('Party day', /^Isla/);
  await app.capture('party-day-offline', /arrived/);
  await app.setOffline(false);
  await app.press('Back', 'More options', 'Cancel event');
  await app.capture('cancel', 'Cancel this event?');
  await app.press('Cancel the event');
  await app.capture('cancelled', 'This event is cancelled');
};

export const tourEventList: Tour = async (app) => {
  const host = await createAccount(app);
  for (const sample of FREE_HOST_EVENTS) await seedEvent(app.dependencies, host, sample);
  const { host: inviter, event } = await createParty(
    app,
    { ...PARTY, designId: 'blast-off', title: 'Amara is turning 6' },
    'Marcus Adeyemi',
  );
  await signIn(app, host);
  await app.capture('events', 'Coming up');
  await inviteCoHost(
    app.dependencies,
    { action: 'invite', eventId: event.id, email: host.email },
    inviter,
  );
  await app.capture('co-host-invitation', 'Co-host with Marcus?');
  await app.interruptRequests(/Firestore\/Listen/, 'stall', async () => {
    await app.press(/^Next up/);
    await app.capture('dashboard-loading');
    await app.press('Party day');
    await app.capture('party-day-loading');
  });
  await app.press('Back', 'Back', 'Account', /^Notifications/);
  await app.capture('notifications', 'Email me updates');
  await app.press('Close', 'Delete account');
  await app.capture('delete-account', 'Your upcoming events');
  await app.type('Type DELETE to confirm', 'delete');
  await app.press('Delete my account');
  await app.capture('account-deleted', 'Email me a code');
};

export const tourThankYous: Tour = async (app) => {
  await signIn(app, (await createParty(app, { ...PARTY, daysUntilStart: -2 })).host);
  await app.press(/^Theo is turning 4/);
  await app.capture('dashboard-past', 'That’s a wrap!');
  await app.press('Say thank you', /^Gift from Ada/);
  await app.type('Gift from Ada', 'The big dinosaur puzzle');
  await app.press('Save', 'Thank Finn');
  await app.capture('list', 'The big dinosaur puzzle');
  await app.press(/^Choose a card/);
  await app.type('Search designs', 'Posy of Thanks');
  await app.press('Posy of Thanks', 'Use this design');
  await app.type('Message inside', 'Thank you for making Theo’s day.');
  await app.press('Next: personal lines');
  await app.type('For Henry Olsen', 'He has done the puzzle twice already.');
  await app.capture('lines');
  await app.press('Next: review and send');
  await app.capture('send');
  await app.press(/^Send to \d+ people/, 'Events', /^Theo is turning 4/, 'Say thank you');
  await app.capture('thanked', '13 of 14 thanked');
};

export const tourLongText: Tour = async (app) => {
  const { host, event } = await createParty(
    app,
    {
      ...PARTY,
      title: `${LONG_NAME} is turning eleven`,
      location: `The Grand Ballroom of the ${LONG_NAME} Memorial Community Centre, 12345 Old Orchard Boulevard`,
    },
    LONG_NAME,
  );
  for (const index of [0, 1, 4])
    await changeGuest(app, event, index, {
      name: `A ${LONG_NAME}`,
      answers: {
        ...EMPTY_ANSWERS,
        childNames: `A${'abcde'.charAt(index)} ${LONG_NAME}`,
        allergies:
          'Peanuts, tree nuts, sesame, shellfish and raw egg. An auto-injector is in the front pocket of her bag.',
      },
    });
  await signIn(app, host);
  await app.capture('events', 'Coming up');
  await app.press('Account');
  await app.capture('account', 'Sign out');
  await app.press('Events', /^Next up/);
  await app.capture('dashboard', 'Latest replies');
  await captureTools(app);
  await app.press('Edit details');
  await app.capture('editor');
  await app.press('Back', 'Share invitation', 'Turn on the link');
  await app.capture('share', 'Scan to reply');
};
