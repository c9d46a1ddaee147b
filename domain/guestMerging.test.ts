import {
  buildEmailRecipient,
  buildGuest,
  buildRecipients,
  buildSmsRecipient,
} from '@/tests/support/builders';
import type { Guest } from './guest';
import { addToGuestList, editGuestList, findSuccessors } from './guestMerging';
import { LIMITS } from './limits';

const ava = buildGuest({ name: 'Ava' });
const mia = buildGuest(buildSmsRecipient({ name: 'Mia' }));

const addReply = (guest: Guest): Guest => ({ ...guest, rsvp: 'no' });

describe('addToGuestList', () => {
  const duplicateOfBoth = buildEmailRecipient({ name: '', phoneE164: mia.phoneE164 });
  const fullList = buildRecipients(LIMITS.guestsPerEvent).map(buildGuest);

  it('keeps the id and the channel of a guest who gains an address', () => {
    expect(addToGuestList([mia], [duplicateOfBoth])).toMatchObject([
      { id: mia.id, email: ava.email, channel: 'sms' },
    ]);
  });

  it('keeps the guest who replied when an addition merges two', () => {
    expect(addToGuestList([ava, addReply(mia)], [duplicateOfBoth])).toMatchObject([
      { id: mia.id, name: 'Mia & Ava' },
    ]);
  });

  it('refuses to merge two guests who both replied', () => {
    expect(() => addToGuestList([ava, mia].map(addReply), [duplicateOfBoth])).toThrow(
      'bothReplied',
    );
  });

  it('ignores a repeated addition of a guest whose address has since changed', () => {
    expect(addToGuestList([ava], [{ ...ava, email: 'old@example.com' }])).toEqual([ava]);
  });

  it('accepts a duplicate on a full list', () => {
    expect(addToGuestList(fullList, buildRecipients(1))).toHaveLength(LIMITS.guestsPerEvent);
  });

  it('refuses a new guest on a full list', () => {
    expect(() => addToGuestList(fullList, [ava])).toThrow('guestLimitReached');
  });
});

describe('editGuestList', () => {
  const edited = { ...ava, phoneE164: mia.phoneE164 };

  it('switches the edited guest’s channel', () => {
    expect(editGuestList([ava], { ...edited, channel: 'sms' }, ava)).toMatchObject([
      { channel: 'sms' },
    ]);
  });

  it.each([
    ['the edited guest', [mia, addReply(ava)], ava],
    ['the other guest', [ava, addReply(mia)], mia],
  ])(
    'keeps the id and the channel of %s, who replied, in a merge',
    (_variant, guests, { id, channel }) => {
      expect(editGuestList(guests, edited, ava)).toMatchObject([{ id, channel }]);
    },
  );

  it('accepts an edit that has already been saved', () => {
    expect(editGuestList([edited], edited, ava)).toEqual([edited]);
  });

  it.each([
    ['bothReplied', [ava, mia].map(addReply)],
    ['guestNotFound', [mia]],
    ['versionConflict', [{ ...ava, email: 'corrected@example.com' }]],
  ])('refuses with %s', (reason, guests) => {
    expect(() => editGuestList(guests, edited, ava)).toThrow(reason);
  });
});

describe('findSuccessors', () => {
  const renamed = { ...ava, name: 'Eva' };
  const merged = { ...mia, email: ava.email };

  it.each([
    ['a renamed guest to themselves', [renamed, mia], renamed],
    ['a merged guest to the holder of their address', [merged], merged],
    ['a guest whose address is gone to null', [mia], null],
  ])('maps %s', (_variant, after, expected) => {
    expect([...findSuccessors([ava, mia], after)]).toEqual([[ava.id, expected]]);
  });
});
