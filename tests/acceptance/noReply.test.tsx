import { readDocuments } from '@/tests/support/app/database';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import { findLabel, findText } from '@/tests/support/app/interactions';
import { launchAtDashboard } from '@/tests/support/app/screens';

describe('a guest picks "no" with 3 adults', () => {
  it('is stored with no adults and no kids', async () => {
    const { eventId, guests } = await launchAtDashboard();

    await replyAsGuest(guests[0], { rsvp: 'no', adults: 3, kids: 1 });

    expect(await readDocuments(`events/${eventId}/guests`)).toMatchObject([
      { rsvp: 'no', adults: 0, kids: 0 },
    ]);
  });

  it('takes their earlier "yes" out of the dashboard’s totals', async () => {
    const { guests } = await launchAtDashboard();
    await replyAsGuest(guests[0], { rsvp: 'yes', adults: 3, kids: 1 });
    await findLabel('3 adults');

    await replyAsGuest(guests[0], { rsvp: 'no', adults: 3 });

    expect(await findText('1 No')).toBeOnTheScreen();
    expect(await findLabel('0 adults')).toBeOnTheScreen();
    expect(await findLabel('0 kids')).toBeOnTheScreen();
  });
});
