import { buildEmailRecipient, buildRecipients, buildSmsRecipient } from '@/tests/support/builders';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { createHostedEvent, CUPS, type HostedEvent } from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

const TAKEN_MESSAGE = 'Someone got there first';

describe('an item "Cups", quantity 2, with one claim of 2', () => {
  const guests = [buildEmailRecipient(), buildSmsRecipient()];
  let event: HostedEvent;
  const editItem = (changes: object) =>
    event.call('updatePotluck', {
      action: 'edit',
      itemId: event.itemId,
      item: { ...CUPS, ...changes },
      previous: CUPS,
    });

  beforeEach(async () => {
    event = await createHostedEvent(server, { guests });
    await event.addItem();
    await event.claimItem(2);
  });

  it('refuses another guest’s claim of 1', async () => {
    const response = await event.claimItem(1, 1);

    expect([response.status, await response.text(), await event.listItems()]).toMatchObject([
      409,
      expect.stringContaining(TAKEN_MESSAGE),
      [{ claims: [{ guestId: guests[0].id, qty: 2 }] }],
    ]);
  });

  it.each([
    [1, [{ publicName: 'Aisha', qty: 1 }]],
    [0, []],
  ])('lets the claimant change the claim to %i', async (qty, claims) => {
    await event.claimItem(qty);

    expect(await event.listItems()).toMatchObject([{ claims }]);
  });

  it('releases the claim when the guest declines, and takes no new one', async () => {
    await event.sendReply('no');

    await event.claimItem(1);

    expect(await event.listItems()).toMatchObject([{ claims: [] }]);
  });

  it('keeps the claim if the request that added the item is repeated', async () => {
    await event.addItem();

    expect(await event.listItems()).toMatchObject([{ claims: [{ qty: 2 }] }]);
  });

  it('keeps the claim when a host edits the item', async () => {
    await editItem({ name: 'Paper cups', qtyNeeded: 3 });

    expect(await event.listItems()).toMatchObject([
      { name: 'Paper cups', qtyNeeded: 3, claims: [{ qty: 2 }] },
    ]);
  });

  it('refuses a quantity of 1', async () => {
    await expectRefusal(editItem({ qtyNeeded: 1 }), { reason: 'quantityBelowClaimed' });
  });

  it('refuses an edit that would overwrite another host’s', async () => {
    await editItem({ qtyNeeded: 3 });

    await expectRefusal(editItem({ name: 'Paper cups' }), { reason: 'versionConflict' });
  });

  it('tells a guest who claims it after its removal', async () => {
    await event.call('updatePotluck', { action: 'remove', itemId: event.itemId });

    const response = await event.claimItem(1);

    expect(await response.text()).toContain('That item has been taken off the list.');
  });
});

describe('five guests claim 1 of an item at once', () => {
  it.each([
    { qtyNeeded: 1, refusedCount: 4 },
    { qtyNeeded: 5, refusedCount: 0 },
  ])(
    'saves $qtyNeeded of $qtyNeeded and tells $refusedCount that it is taken',
    async ({ qtyNeeded, refusedCount }) => {
      const event = await createHostedEvent(server, { guests: buildRecipients(5) });
      await event.addItem({ ...CUPS, qtyNeeded });

      const pages = await Promise.all(
        event.guests.map(async (_, index) => (await event.claimItem(1, index)).text()),
      );

      expect({
        claimCount: (await event.listItems())[0].claims.length,
        refusedCount: pages.filter((page) => page.includes(TAKEN_MESSAGE)).length,
      }).toEqual({ claimCount: qtyNeeded, refusedCount });
    },
  );
});
