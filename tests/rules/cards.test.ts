import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { buildCardContent, buildEmailRecipient, TEST_NOW } from '@/tests/support/builders';
import {
  expectDenied,
  getRoleEmail,
  listAllowedOperations,
  listRolesExcept,
  setUpRulesTest,
  USER_IDS,
  type Role,
} from '@/tests/support/setUpRulesTest';

const card = { ...buildCardContent(), senderId: USER_IDS.owner, status: 'draft' };
const recipient = { ...buildEmailRecipient({ email: getRoleEmail('stranger') }), openedAt: null };
const CARD_PATH = 'cards/first';
const RECIPIENT_PATH = `${CARD_PATH}/recipients/first`;

const clients = setUpRulesTest({
  [CARD_PATH]: card,
  [RECIPIENT_PATH]: recipient,
  'cards/second': { ...card, senderId: USER_IDS['user being deleted'] },
  'cards/second/recipients/first': recipient,
  'cards/deleted/recipients/first': recipient,
});

function listOwnerCards(role: Role) {
  return getDocs(
    query(collection(clients[role], 'cards'), where('senderId', '==', USER_IDS.owner)),
  );
}

describe('listing the cards of one sender', () => {
  it('gives that sender their cards', async () => {
    expect((await listOwnerCards('owner')).docs.map(({ id }) => id)).toEqual(['first']);
  });

  it.each(listRolesExcept('owner'))('is denied for the %s', async (role) => {
    await expectDenied(listOwnerCards(role));
  });
});

describe.each([
  ['a card', CARD_PATH, card, ['get']],
  ['a card’s recipient', RECIPIENT_PATH, recipient, ['get', 'list']],
])('%s', (_name, path, data, expectedOperations) => {
  it('is read-only for the sender', async () => {
    expect(await listAllowedOperations(clients.owner, path, data)).toEqual(expectedOperations);
  });

  it.each(listRolesExcept('owner'))('is inaccessible to the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], path, data)).toEqual([]);
  });
});

describe('the sender of a card', () => {
  it.each([
    ['a schedule', { status: 'scheduled', sendAt: TEST_NOW }],
    ['a photo', { 'photo.key': 'other' }],
  ])('cannot write %s', async (_name, changes) => {
    await expectDenied(updateDoc(doc(clients.owner, CARD_PATH), changes));
  });

  it('cannot list its recipients once it is deleted', async () => {
    await expectDenied(getDocs(collection(clients.owner, 'cards/deleted/recipients')));
  });

  it.each(['cards/second', 'cards/second/recipients/first'])(
    'cannot read %s while being deleted',
    async (path) => {
      await expectDenied(getDoc(doc(clients['user being deleted'], path)));
    },
  );
});
