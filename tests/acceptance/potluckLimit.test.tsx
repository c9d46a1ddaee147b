import type { Recipient } from '@/domain/recipient';
import { readDocuments } from '@/tests/support/app/database';
import { openGuestPage, submitForm } from '@/tests/support/app/guestPage';
import { buildNamedRecipients } from '@/tests/support/app/inbox';
import { fillField, findRole, pressButton } from '@/tests/support/app/interactions';
import { launchAtDashboard } from '@/tests/support/app/screens';

describe('an item "Cups" with a quantity of 2, and one claim of 2', () => {
  let eventId: string;
  let guests: Recipient[];
  /** The second guest opened it before the claim, so it still offers the item. */
  let stalePage: Awaited<ReturnType<typeof openGuestPage>>;

  beforeEach(async () => {
    ({ eventId, guests } = await launchAtDashboard({
      guests: buildNamedRecipients('Aisha', 'Ben'),
    }));
    await pressButton('Potluck, No items yet');
    await pressButton('Add an item');
    await fillField('Item', 'Cups');
    await pressButton('Increase How many');
    await pressButton('Add to the list');
    await findRole('button', 'Cups, 0 of 2, No one yet');
    stalePage = await openGuestPage(guests[1]);
    await submitForm(await openGuestPage(guests[0]), { qty: 2 });
  });

  it('refuses another guest’s claim of 1', async () => {
    await expect(submitForm(stalePage, { qty: 1 })).rejects.toThrow('Someone got there first');

    expect(await readDocuments(`events/${eventId}/potluckItems`)).toMatchObject([
      { claims: [{ guestId: guests[0].id, qty: 2 }] },
    ]);
  });

  it('does not let the host lower the quantity', async () => {
    await pressButton('Cups, 2 of 2, Aisha (2)');

    expect(await findRole('button', 'Decrease How many')).toBeDisabled();
  });
});
