import {
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { LIMITS } from '@/domain/limits';
import { userSchema } from '@/domain/user';
import { buildUser, TEST_NOW } from '@/tests/support/builders';
import {
  expectAllowed,
  expectDenied,
  listAllowedOperations,
  listRolesExcept,
  setUpRulesTest,
  USER_IDS,
} from '@/tests/support/setUpRulesTest';

const USER_PATH = `users/${USER_IDS.owner}`;
const DELETING_USER_PATH = `users/${USER_IDS['user being deleted']}`;
const NEW_USER_PATH = `users/${USER_IDS.stranger}`;
const NOTIFICATION_PATH = `${USER_PATH}/notifications/first`;
const SERVER_FIELDS = Object.keys(
  userSchema.omit({
    displayName: true,
    receivesDigest: true,
    boardReadTimes: true,
    favoriteDesignIds: true,
  }).shape,
);

const notification = { userId: USER_IDS.owner, type: 'reply', body: 'Aisha replied: Yes' };
const clients = setUpRulesTest({
  [NEW_USER_PATH]: buildUser({ id: USER_IDS.stranger, displayName: '' }),
  [NOTIFICATION_PATH]: notification,
});

function updateAsOwner(changes: object) {
  return updateDoc(doc(clients.owner, USER_PATH), changes);
}

function buildDesignIds(count: number) {
  return Array.from({ length: count }, (_, index) => `design-${index}`);
}

describe('a user’s document', () => {
  it('can be read and updated by that user', async () => {
    expect(await listAllowedOperations(clients.owner, USER_PATH, { displayName: 'Dana' })).toEqual([
      'get',
      'update',
    ]);
  });

  it.each(listRolesExcept('owner'))('is inaccessible to the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], USER_PATH, { displayName: 'Sam' })).toEqual(
      [],
    );
  });

  it('takes a new user’s first name', async () => {
    await expectAllowed(
      setDoc(doc(clients.stranger, NEW_USER_PATH), { displayName: 'Sam' }, { merge: true }),
    );
  });
});

describe('a user’s change to their own settings', () => {
  it.each([
    ['displayName', 'accents, punctuation and emoji', 'Zoë "Zo" O\'Hara 🎉'],
    ['displayName', 'as many letters as the app accepts', 'é'.repeat(LIMITS.nameLength)],
    ['receivesDigest', 'false', false],
    ['boardReadTimes', 'a map', { party: TEST_NOW }],
    ['favoriteDesignIds', 'as many ids as the app accepts', buildDesignIds(LIMITS.favorites)],
  ])('is allowed for %s with %s', async (field, _variant, value) => {
    await expectAllowed(updateAsOwner({ [field]: value }));
  });

  it.each([
    ['displayName', 'one letter too many', 'a'.repeat(LIMITS.nameLength + 1)],
    ['displayName', 'only spaces', '  '],
    ['displayName', 'a list', ['Dana']],
    ['displayName', 'a field deletion', deleteField()],
    ['receivesDigest', 'a string', 'no'],
    ['receivesDigest', 'a field deletion', deleteField()],
    ['boardReadTimes', 'a list', []],
    ['favoriteDesignIds', 'a string', 'dino-roar'],
    ['favoriteDesignIds', 'one id too many', buildDesignIds(LIMITS.favorites + 1)],
  ])('is denied for %s with %s', async (field, _variant, value) => {
    await expectDenied(updateAsOwner({ [field]: value }));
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
    const id = USER_IDS['deleted user'];

    await expectDenied(setDoc(doc(clients['deleted user'], 'users', id), buildUser({ id })));
  });
});

describe('a user being deleted', () => {
  it.each([{ displayName: 'Dana' }, { deletion: null }])(
    'can read their document but not write %j',
    async (changes) => {
      expect(
        await listAllowedOperations(clients['user being deleted'], DELETING_USER_PATH, changes),
      ).toEqual(['get']);
    },
  );

  it('cannot list their notifications', async () => {
    await expectDenied(
      getDocs(collection(clients['user being deleted'], DELETING_USER_PATH, 'notifications')),
    );
  });
});

describe('a notification', () => {
  it('is read-only for its user', async () => {
    expect(await listAllowedOperations(clients.owner, NOTIFICATION_PATH, notification)).toEqual([
      'get',
      'list',
    ]);
  });

  it.each(listRolesExcept('owner'))('is inaccessible to the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], NOTIFICATION_PATH, notification)).toEqual([]);
  });

  it('cannot be listed across all users', async () => {
    await expectDenied(getDocs(collectionGroup(clients.owner, 'notifications')));
  });
});
