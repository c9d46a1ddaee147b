import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, getCurrentInstant, HOUR_MS } from '@/domain/primitives';
import { setAirplaneMode } from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { waitForDeliveries } from '@/tests/support/app/events';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import { callFunctionAs } from '@/tests/support/app/hosts';
import { buildNamedRecipients, listSubjects } from '@/tests/support/app/inbox';
import { findRole, findText, pressButton } from '@/tests/support/app/interactions';
import { launchAtDashboard } from '@/tests/support/app/screens';

const INVITATION = 'You’re invited: Theo is turning 4';
const FOLLOW_UP = 'Can you come? Theo is turning 4';

describe('three guests who were invited a day ago, one of whom has replied', () => {
  let event: Awaited<ReturnType<typeof launchAtDashboard>>;

  beforeEach(async () => {
    event = await launchAtDashboard({ guests: buildNamedRecipients('Aisha', 'Ben', 'Cleo') });
    const { eventId, guests } = event;
    await replyAsGuest(guests[0], { rsvp: 'yes' });
    await waitForDeliveries(eventId);
    const lastSentAt = addDuration(getCurrentInstant(), -DAY_MS - HOUR_MS);
    await writeDocuments(
      Object.fromEntries(
        guests.map(({ id }) => [`events/${eventId}/guests/${id}`, { lastSentAt }]),
      ),
    );
  });

  async function sendFollowUp() {
    await pressButton('Follow up with 2 pending');
    await pressButton('Send 2 reminders');
    await findText('2 reminders are on their way.');
  }

  it('sends a follow-up to the other two', async () => {
    await sendFollowUp();

    await waitForDeliveries(event.eventId);
    expect(await listSubjects(event.guests)).toEqual([
      [INVITATION],
      [INVITATION, FOLLOW_UP],
      [INVITATION, FOLLOW_UP],
    ]);
  });

  it('blocks a second follow-up at once, in the app and on the server', async () => {
    await sendFollowUp();
    await findText(/^You can follow up from /);

    await pressButton('Follow up with 2 pending');

    expect(await findRole('button', 'No one to remind yet')).toBeDisabled();
    const request = { eventId: event.eventId, requestId: randomUUID(), note: '' };
    await expect(callFunctionAs(event.host, 'followUp', request)).rejects.toThrow(
      'followUpTooSoon',
    );
  });

  it('disables the follow-up under the offline banner', async () => {
    await findRole('button', 'Follow up with 2 pending');

    await setAirplaneMode(true);

    expect(await findText('You’re offline')).toBeOnTheScreen();
    expect(await findRole('button', 'Follow up with 2 pending')).toBeDisabled();
  });
});
