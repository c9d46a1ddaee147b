import { act, fireEvent } from '@testing-library/react-native';
import { setServerReachable } from '@/tests/support/app/app';
import { countGuestRowRenders } from '@/tests/support/app/countGuestRowRenders';
import { readDocuments } from '@/tests/support/app/database';
import { expectStoredEvents } from '@/tests/support/app/events';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import {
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
import { launchAtDashboard, launchAtSend } from '@/tests/support/app/screens';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';

function buildGuests() {
  return [
    buildEmailRecipient({ name: 'Aisha Bello', email: createEmailAddress() }),
    buildSmsRecipient({ name: 'Ben Carter', phoneE164: createPhoneNumber() }),
  ];
}

describe('a draft with one email guest and one text guest', () => {
  it('shows the number of guests per channel', async () => {
    await launchAtSend({ guests: buildGuests() });

    expect(await findLabel('1 by email')).toBeOnTheScreen();
    expect(await findLabel('1 by text')).toBeOnTheScreen();
  });

  it('becomes a sent event with two sent deliveries', async () => {
    const { host, guests } = await launchAtSend({ guests: buildGuests() });

    await pressButton('Send 2 invitations');

    expect(await findText('2 invitations sent')).toBeOnTheScreen();
    await expectStoredEvents(host, [{ status: 'sent' }]);
    for (const { id, channel } of guests) {
      const deliveries = await readDocuments('deliveries', { targetId: id });
      expect(deliveries).toMatchObject([{ channel, status: 'sent' }]);
    }
  });

  it('delivers a note typed just before Send on both channels', async () => {
    const { guests } = await launchAtSend({ guests: buildGuests() });
    await fillField('Add a note (optional)', 'Wear boots!');

    await pressButton('Send 2 invitations');

    expect((await waitForMessage(guests[0].email)).text).toContain('Wear boots!');
    expect((await waitForMessage(guests[1].phoneE164)).text).toContain('Wear boots!');
  });

  it('is sent by a second attempt after the server was unreachable', async () => {
    await launchAtSend({ guests: buildGuests() });
    await setServerReachable(false);
    await pressButton('Send 2 invitations');
    await findText(/couldn’t reach Wrenvite/);
    await setServerReachable(true);

    await pressButton('Send 2 invitations');

    expect(await findText('2 invitations sent')).toBeOnTheScreen();
  });
});

describe('Send pressed twice for three guests', () => {
  it('sends three messages', async () => {
    const guests = [1, 2, 3].map(() => buildEmailRecipient({ email: createEmailAddress() }));
    await launchAtSend({ guests });
    const sendButton = await findRole('button', 'Send 3 invitations');

    // Both presses arrive before the button has rendered as busy.
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await findText('3 invitations sent');
    for (const { email } of guests) expect(await listMessages(email)).toHaveLength(1);
  });
});

describe('the open dashboard', () => {
  it('shows a reply of "yes, 2 adults, 1 kid" from the web page', async () => {
    const { guests } = await launchAtDashboard({ guests: buildGuests() });

    await replyAsGuest(guests[0], { rsvp: 'yes', adults: 2, kids: 1, note: 'Can’t wait!' });

    expect(await findText('1 Yes')).toBeOnTheScreen();
    expect(await findLabel('2 adults')).toBeOnTheScreen();
    expect(await findLabel('1 kid')).toBeOnTheScreen();
    expect(await findText('“Can’t wait!”')).toBeOnTheScreen();
  });

  it('shows a texted guest’s "maybe" beside the totals', async () => {
    const { guests } = await launchAtDashboard({ guests: buildGuests() });

    await replyAsGuest(guests[1], { rsvp: 'maybe', adults: 2 });

    expect(await findText('Maybe also: 2 adults')).toBeOnTheScreen();
    expect(await findLabel('0 adults')).toBeOnTheScreen();
  });
});

describe('after one of two guests has said yes', () => {
  beforeEach(async () => {
    const { guests } = await launchAtDashboard({ guests: buildGuests() });
    await replyAsGuest(guests[0], { rsvp: 'yes' });
  });

  it('lists only the other guest as pending', async () => {
    await pressButton('Guests, 2 on the list');

    await pressRole('tab', 'Pending 1');

    expect(await findText('Ben Carter')).toBeOnTheScreen();
    await expectNoText('Aisha Bello');
  });

  it('shows the new summary on going back to the Events tab', async () => {
    await pressButton('Back');

    expect(await findRole('button', /1 Yes, 0 Maybe, 0 No, 1 Pending$/)).toBeOnTheScreen();
  });
});

describe('one of 500 guests replies', () => {
  it('renders at most two guest rows again', async () => {
    const { renderedRowCount } = await countGuestRowRenders(500);

    expect(renderedRowCount).toBeGreaterThan(0);
    expect(renderedRowCount).toBeLessThanOrEqual(2);
  });
});
