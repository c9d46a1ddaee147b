import { screen, waitFor } from '@testing-library/react-native';
import { GuestRow } from '@/components/guests/GuestRow';
import { SearchableList } from '@/components/guests/SearchableList';
import { buildGuest, buildRecipients } from '@/tests/support/builders';
import { writeDocuments } from './database';
import { replyAsGuest } from './guestPage';
import { expectNoText, findRole, pressButton } from './interactions';
import { launchAtDashboard } from './screens';

/** The rows that fill a phone's screen. */
const VISIBLE_ROW_COUNT = 9;

/** Each render of a row creates a new props object for its root element. */
function getOutputByGuestId() {
  const rows = screen.UNSAFE_getByType(SearchableList).findAllByType(GuestRow.type ?? GuestRow);
  return new Map(rows.map(({ props, children }) => [props.guest.id, children[0].props]));
}

/**
 * Opens the guest list of an event with `guestCount` guests, has one of them reply, and counts the
 * mounted rows that render again. It runs inside a test of an acceptance project.
 */
export async function countGuestRowRenders(guestCount: number) {
  const { eventId, guests } = await launchAtDashboard();
  await pressButton('Guests, 1 on the list');
  const delivery = { status: 'sent', failureReason: null } as const;
  await writeDocuments(
    Object.fromEntries(
      buildRecipients(guestCount - guests.length).map((recipient) => [
        `events/${eventId}/guests/${recipient.id}`,
        buildGuest({ ...recipient, eventId, delivery }),
      ]),
    ),
  );
  await findRole('tab', `All ${guestCount}`);
  await waitFor(() => expect(getOutputByGuestId().size).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT));
  await expectNoText('Sending');
  const outputBefore = getOutputByGuestId();

  await replyAsGuest(guests[0], { rsvp: 'yes' });
  await findRole('tab', 'Yes 1');

  const outputAfter = getOutputByGuestId();
  const renderedRows = [...outputBefore].filter(([id, output]) => outputAfter.get(id) !== output);
  return { mountedRowCount: outputBefore.size, renderedRowCount: renderedRows.length };
}
