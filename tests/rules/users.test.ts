import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { LIMITS } from '@/domain/limits';
import { userSchema } from '@/domain/user';
import { buildUser } from '@/tests/support/builders';
import {
  expectAllowed,
  expectDenied,
  OUTSIDER_ROLES,
  ROLES,
  setUpRulesTest,
  USER_IDS,
} from '@/tests/support/setUpRulesTest';

const USER_PATH = `users/${USER_IDS.owner}`;
const SERVER_FIELDS = Object.keys(userSchema.omit({ displayName: true }).shape);

const clients = setUpRulesTest({
  [USER_PATH]: buildUser({ id: USER_IDS.owner, displayName: '' }),
});

function updateAsOwner(changes: object) {
  return updateDoc(doc(clients.owner, USER_PATH), changes);
}

describe('reading a user', () => {
  it('is allowed for the owner', async () => {
    await expectAllowed(getDoc(doc(clients.owner, USER_PATH)));
  });

  it.each(OUTSIDER_ROLES)('is denied for a %s', async (role) => {
    await expectDenied(getDoc(doc(clients[role], USER_PATH)));
  });
});

describe('listing users', () => {
  it.each(ROLES)('is denied for the %s', async (role) => {
    await expectDenied(getDocs(collection(clients[role], 'users')));
  });
});

describe('changing a display name', () => {
  it.each([
    ['accents, punctuation and emoji', 'Zoë "Zo" O\'Hara 🎉'],
    ['as many letters as the app accepts', 'é'.repeat(LIMITS.nameLength)],
  ])('is allowed for the owner with %s', async (_variant, displayName) => {
    await expectAllowed(updateAsOwner({ displayName }));
  });

  it.each([
    ['one letter too many', 'a'.repeat(LIMITS.nameLength + 1)],
    ['only spaces', '  '],
    ['a list', ['Dana']],
    ['a field deletion', deleteField()],
  ])('is denied for the owner with %s', async (_variant, displayName) => {
    await expectDenied(updateAsOwner({ displayName }));
  });

  it.each(OUTSIDER_ROLES)('is denied for a %s', async (role) => {
    await expectDenied(updateDoc(doc(clients[role], USER_PATH), { displayName: 'Sam' }));
  });
});

describe('any other write to a user’s own document', () => {
  it.each([...SERVER_FIELDS, 'unknownField'])(
    'is denied when it changes %s along with the name',
    async (field) => {
      await expectDenied(updateAsOwner({ displayName: 'Dana', [field]: 'paid' }));
    },
  );

  it('is denied when it replaces the document', async () => {
    await expectDenied(setDoc(doc(clients.owner, USER_PATH), { displayName: 'Dana' }));
  });

  it('is denied when it creates the document', async () => {
    await expectDenied(
      setDoc(doc(clients.stranger, 'users', USER_IDS.stranger), { displayName: 'Sam' }),
    );
  });

  it('is denied when it deletes the document', async () => {
    await expectDenied(deleteDoc(doc(clients.owner, USER_PATH)));
  });
});
