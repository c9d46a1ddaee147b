import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { deviceServices } from '@/services/device/deviceServices';
import { createDatabaseService } from '@/services/firebase/databaseService';
import records from '@/tests/fixtures/formatVersion1/asyncStorage.json';
import { loadPreferences, usePreferenceStore } from './preferenceStore';
import { loadSession } from './session';
// The fixture is data that a release has stored. A change that fails here needs a migration.

const USER_ID = records['device/userId'].value;

function listValues(keyPart: string) {
  return Object.entries(records)
    .filter(([key]) => key.includes(keyPart))
    .map(([, { value }]) => value);
}

function findId(keyPattern: RegExp) {
  return keyPattern.exec(Object.keys(records).join())![1];
}

function openSession() {
  return loadSession(USER_ID, deviceServices, new AbortController().signal);
}

function listCachedQueries() {
  const database = createDatabaseService(getFirestore(initializeApp({ projectId: 'demo' })));
  const eventId = findId(/events\/([\w-]+)\/guests/);
  return [
    database.queryUser(USER_ID),
    database.queryEvents(USER_ID),
    database.queryCards(USER_ID),
    database.queryRsvpSummary(eventId),
    database.queryPosts(eventId, 30),
    database.queryCardRecipients(findId(/cards\/([\w-]+)\/recipients/)),
    database.queryGuests(eventId),
    database.queryPotluckItems(eventId),
    database.queryPolls(eventId),
    database.queryCoHosts(eventId),
  ];
}

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
  ),
);

describe('phone storage of format version 1', () => {
  it('opens its drafts whole', async () => {
    const { draftStore } = await openSession();

    expect(draftStore.getState().drafts).toEqual(listValues('/drafts/'));
  });

  it('opens its arrival ticks whole', async () => {
    const { arrivalStore } = await openSession();

    expect([arrivalStore.getState().marks]).toEqual(listValues('/arrivals'));
  });

  it('opens its preferences whole', async () => {
    await loadPreferences();

    expect([usePreferenceStore.getState()]).toEqual(listValues('/preferences'));
  });

  it('opens its cached events, guests and cards whole', async () => {
    const { queryCache } = await openSession();
    const queries = listCachedQueries();

    await Promise.all(queries.map(queryCache.restoreSnapshot));

    expect(queries.map(({ cacheKey }) => queryCache.store.getState()[cacheKey].snapshot)).toEqual(
      listValues('/cache/'),
    );
  });
});
