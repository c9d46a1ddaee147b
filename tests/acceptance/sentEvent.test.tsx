import { waitFor } from '@testing-library/react-native';
import { launchApp } from '@/tests/support/app/app';
import { readDocuments, writeDocuments } from '@/tests/support/app/database';
import { formatShortDate, getDateFromToday } from '@/tests/support/app/dates';
import { expectStoredEvents, waitForDeliveries } from '@/tests/support/app/events';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import { callFunctionAs, createHost, type Host } from '@/tests/support/app/hosts';
import {
  buildNamedRecipients,
  createEmailAddress,
  createPhoneNumber,
  listMessages,
  waitForMessage,
} from '@/tests/support/app/inbox';
import {
  expectNoText,
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { pickDate } from '@/tests/support/app/pickers';
import { launchAtDashboard, openDesign } from '@/tests/support/app/screens';
import { buildSmsRecipient } from '@/tests/support/builders';

const INVITATION = 'You’re invited: Theo is turning 4';

describe('a text to a country that is not allowed', () => {
  async function openFailedGuest(email: string | null) {
    await launchAtDashboard({ guests: [buildSmsRecipient({ phoneE164: '+33639980123', email })] });
    await pressButton('Guests, 1 not delivered');
    await pressButton('Ben Carter, Pending, Not delivered: we can’t text that country');
  }

  it('is delivered once the number is corrected', async () => {
    const phoneE164 = createPhoneNumber();
    await openFailedGuest(null);
    await pressButton('Edit name or address');
    await fillField('Mobile number', phoneE164);

    await pressButton('Save guest');

    expect((await waitForMessage(phoneE164)).text).toContain('Dana invited you');
    expect(await findRole('button', 'Ben Carter, Pending')).toBeOnTheScreen();
  });

  it('can be sent by email instead', async () => {
    const email = createEmailAddress();
    await openFailedGuest(email);

    await pressButton('Send by email instead');

    expect((await waitForMessage(email)).subject).toBe(INVITATION);
  });
});

describe('a guest whom another host renames during an edit', () => {
  it('is saved with this host’s name after "Use my version"', async () => {
    const { eventId, guests } = await launchAtDashboard();
    await pressButton(/^Guests, /);
    await pressButton(/^Aisha Bello, Pending/);
    await pressButton('Edit name or address');
    await fillField('Name', 'Aisha B.');
    await writeDocuments({ [`events/${eventId}/guests/${guests[0].id}`]: { name: 'Dr. Bello' } });
    await pressButton('Use my version');

    await pressButton('Save guest');

    expect(await findRole('button', /^Aisha B\., Pending/)).toBeOnTheScreen();
  });
});

describe('an email that failed at the relay', () => {
  it('is delivered on a retry', async () => {
    const { eventId, guests } = await launchAtDashboard();
    await findText('1 invitation sent');
    const delivery = { status: 'failed', failureReason: 'relayUnavailable' };
    await writeDocuments({ [`events/${eventId}/guests/${guests[0].id}`]: { delivery } });
    await pressButton('Guests, 1 not delivered');

    await pressButton('Retry');

    expect((await waitForMessage(guests[0].email, 1)).subject).toBe(INVITATION);
    await expectNoText(/^Not delivered/);
  });
});

describe('a new location for a sent event', () => {
  let event: Awaited<ReturnType<typeof launchAtDashboard>>;

  beforeEach(async () => {
    event = await launchAtDashboard();
    await findText('1 invitation sent');
    await pressButton('Edit details');
    await fillField('Location', 'Elm Park');
  });

  it('goes to the guests by default, with the old one', async () => {
    await pressButton('Save changes');

    await pressButton('Save and notify guests');

    expect((await waitForMessage(event.guests[0].email, 1)).text).toContain(
      'Elm Park (was 48 Fernhollow Lane)',
    );
  });

  it.each([
    ['Keep mine', 'Elm Park'],
    ['Use theirs', 'Oak Hall'],
  ])('conflicts with another host’s edit, after which "%s" saves %s', async (choice, location) => {
    const { host, eventId } = event;
    await fillField('Title', 'Theo is four');
    const [{ version }] = await readDocuments('events', { id: eventId });
    const content = { ...event.content, location: 'Oak Hall', details: 'Bring boots.' };
    await callFunctionAs(host, 'updateEvent', {
      action: 'edit',
      eventId,
      version,
      content,
      notifiesGuests: false,
    });
    await pressButton(choice);
    await pressButton('Save changes');

    await pressButton(/^Save (and notify|without)/);

    await expectStoredEvents(host, [{ title: 'Theo is four', location, details: 'Bring boots.' }]);
  });
});

describe('cancelling an event', () => {
  it('sends the host’s message to the guest who said yes, and not to the one who said no', async () => {
    const { eventId, guests } = await launchAtDashboard({
      guests: buildNamedRecipients('Aisha', 'Ben'),
    });
    await replyAsGuest(guests[0], { rsvp: 'yes' });
    await replyAsGuest(guests[1], { rsvp: 'no' });
    await pressButton('More options');
    await pressButton('Cancel event');
    await fillField('Message to guests (optional)', 'Theo has chickenpox.');

    await pressButton('Cancel the event');

    expect(await findText('This event is cancelled')).toBeOnTheScreen();
    expect((await waitForMessage(guests[0].email, 1)).text).toContain('Theo has chickenpox.');
    await waitForDeliveries(eventId);
    expect(await listMessages(guests[1].email)).toHaveLength(1);
  });
});

describe('a save-the-date with only a title and a date', () => {
  let host: Host;
  let email: string;
  let date: string;

  beforeEach(async () => {
    host = await createHost();
    email = createEmailAddress();
    date = getDateFromToday(90);
    await launchApp(host);
    await pressRole('tab', 'Catalogue');
    await pressRole('tab', 'Save the dates');
    await pressButton('Hand-Tied');
    await pressButton('Use this design');
    await fillField('Title', 'Mia and Leo');
    await pickDate('Date', date);
    await pressButton('Next: add guests');
    await pressButton('Add guest');
    await fillField('Name', 'Jo Lee');
    await fillField('Email', email);
    await pressButton('Save guest');
    await pressButton('Next: review and send');
    await pressButton('Send 1 save-the-date');
  });

  it('is sent, and "Send the invitation" starts a draft with its details and guests', async () => {
    await pressButton('Send the invitation');
    await pressRole('radio', 'All');
    await openDesign('Dino Roar');

    await pressButton('Use this design');

    expect((await waitForMessage(email)).subject).toBe('Save the date: Mia and Leo');
    expect(await findLabel('Title')).toHaveDisplayValue('Mia and Leo');
    expect(await findRole('button', `Date, ${formatShortDate(date)}`)).toBeOnTheScreen();
    await waitFor(
      async () =>
        expect(await readDocuments('events', { ownerId: host.id, status: 'draft' })).toMatchObject([
          { kind: 'invitation', allDayDate: null, draftGuests: [{ name: 'Jo Lee', email }] },
        ]),
      { interval: 250 },
    );
  });
});
