import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { getCurrentInstant } from '@/domain/primitives';
import { launchApp, restartApp, setAirplaneMode } from '@/tests/support/app/app';
import { readDocuments, writeDocuments } from '@/tests/support/app/database';
import { getDateFromToday } from '@/tests/support/app/dates';
import { createSentEvent } from '@/tests/support/app/events';
import { readStorageText } from '@/tests/support/app/files';
import {
  extractUrl,
  fetchPage,
  openGuestPage,
  replyAsGuest,
  submitForm,
} from '@/tests/support/app/guestPage';
import { createHost } from '@/tests/support/app/hosts';
import { buildNamedRecipients, waitForMessage } from '@/tests/support/app/inbox';
import {
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { phone, reportConnectivity } from '@/tests/support/app/phone';
import { launchAtDashboard, launchAtGuests, openEvent } from '@/tests/support/app/screens';
import { buildReplyOptions } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';

describe('a class of 24 with no addresses', () => {
  it('is invited by the link alone', async () => {
    await launchAtGuests({ guests: [] });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await pressButton('Share a link instead');
    await pressButton('Turn on the link');
    await pressButton('Share link');
    const url = extractUrl(share.mock.lastCall[0].message);
    const parents = buildNamedRecipients(
      ...Array.from({ length: 24 }, (_, index) => `Parent ${index}`),
    );

    for (const { name, email } of parents)
      await submitForm(await fetchPage(url), {
        rsvp: 'yes',
        name,
        contact: email,
        adults: 1,
        kids: 1,
      });

    await pressButton('Close');
    expect(await findText('24 Yes')).toBeOnTheScreen();
    expect(await findLabel('24 kids')).toBeOnTheScreen();
    expect((await waitForMessage(parents[23].email)).subject).toBe('Your link: Theo is turning 4');
  });
});

describe('a party tomorrow at which the phone has no signal', () => {
  let eventId: string;

  // The host sees only the Events tab between the reply and the restart.
  beforeEach(async () => {
    const host = await createHost();
    const event = await createSentEvent(host, {
      ...buildSchedule({ date: getDateFromToday(1) }),
      replyOptions: buildReplyOptions({ asksChildNames: true, asksAllergies: true }),
    });
    eventId = event.eventId;
    await launchApp(host);
    await replyAsGuest(event.guests[0], {
      rsvp: 'yes',
      kids: 1,
      childNames: 'Zara',
      allergies: 'Peanuts',
    });
    await waitFor(async () => expect(await readStorageText()).toContain('Peanuts'));
    await setAirplaneMode(true);
    await restartApp();
    await openEvent();
    await pressButton('Party day');
  });

  it('shows a guest’s allergy on the party-day screen', async () => {
    expect(await findRole('heading', '1 allergy')).toBeOnTheScreen();
    expect(await findText('Zara · Peanuts')).toBeOnTheScreen();
  });

  it('uploads an arrival tick after a restart, once the phone is online again', async () => {
    await pressRole('checkbox', /^Zara, /);
    await findRole('checkbox', /^Zara, /, { checked: true });
    await restartApp();

    await setAirplaneMode(false);

    await waitFor(
      async () =>
        expect(await readDocuments(`events/${eventId}/guests`)).toMatchObject([
          { arrivedAt: expect.any(String) },
        ]),
      { interval: 250 },
    );
  });

  it('keeps a tick on screen when its upload succeeds before the guest list reconnects', async () => {
    await pressRole('checkbox', /^Zara, /);

    phone.isServerReachable = true;
    reportConnectivity(true);

    await waitFor(async () => expect(await readStorageText()).toContain('"uploadedAt":"'));
    expect(await findRole('checkbox', /^Zara, /)).toBeChecked();
  });
});

describe('a "yes" given at the school gate', () => {
  it('is recorded by the host, and marked as such in the app and on the guest’s page', async () => {
    const { guests } = await launchAtDashboard();
    await pressButton(/^Guests, /);
    await pressButton(/^Aisha Bello, Pending/);
    await pressButton('Record their reply');
    await pressButton('Increase Children');

    await pressButton('Save reply');

    expect(
      await findRole('button', /^Aisha Bello, Yes, 1 adult.+1 (kid|child), Entered by a host$/),
    ).toBeOnTheScreen();
    expect((await openGuestPage(guests[0])).text).toContain('The host noted this reply for you.');
  });
});

describe('a past party to which two of three families came', () => {
  it('thanks those two, each with a line of their own', async () => {
    const { eventId, guests } = await launchAtDashboard({
      guests: buildNamedRecipients('Aisha', 'Ben', 'Cleo'),
    });
    const attendees = guests.slice(0, 2);
    for (const guest of attendees) await replyAsGuest(guest, { rsvp: 'yes' });
    await writeDocuments({
      [`events/${eventId}`]: { status: 'past', pastAt: getCurrentInstant() },
    });
    await pressButton('Say thank you');
    await pressButton('Choose a card for 2 families');
    await pressButton('Posy of Thanks');
    await pressButton('Use this design');
    await pressButton('Next: personal lines');
    await fillField('For Aisha', 'Theo loves the puzzle.');
    await fillField('For Ben', 'Theo loves the kite.');
    await pressButton('Next: review and send');

    await pressButton('Send to 2 people');

    const pages = await Promise.all(attendees.map((guest) => openGuestPage(guest, 1)));
    expect(pages.map(({ text }) => text.match(/Theo loves the \w+/g))).toEqual([
      ['Theo loves the puzzle'],
      ['Theo loves the kite'],
    ]);
    await pressRole('tab', 'Events');
    await openEvent();
    expect(await findText('2 of 2 thanked')).toBeOnTheScreen();
  });
});
