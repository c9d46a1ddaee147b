import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import type { MediaFault } from '@/dev/media/mediaFault';
import { getCurrentStack, getMediaServerUrl } from '@/dev/stack/stack';
import { closeApp, launchApp, restartApp, setAirplaneMode } from '@/tests/support/app/app';
import { expectStoredEvents } from '@/tests/support/app/events';
import { deleteFiles, listFileNames } from '@/tests/support/app/files';
import { callFunctionAs, type Host } from '@/tests/support/app/hosts';
import { fillField, findText, pressButton, pressRole } from '@/tests/support/app/interactions';
import { fetchFromTest } from '@/tests/support/app/network';
import {
  addPhoto,
  addUploadedPhoto,
  findDrawnPhotoKey,
  launchAtPhotoEditor,
  pauseUploads,
} from '@/tests/support/app/photos';
import { openEvent } from '@/tests/support/app/screens';

let host: Host;
let eventId: string;

beforeEach(async () => {
  ({ host, eventId } = await launchAtPhotoEditor());
});

/** All tests share the media server, so a fault applies to one key. */
function setKeyFault(key: string, fault: MediaFault) {
  return fetchFromTest(`${getMediaServerUrl(getCurrentStack())}/faults/${key}`, {
    method: 'PUT',
    body: fault,
  });
}

describe('a photo that is uploading', () => {
  let resumeUploads: () => void;
  let key: string;

  beforeEach(async () => {
    resumeUploads = pauseUploads();
    key = await addPhoto();
  });

  it('shows its progress', async () => {
    expect(await findText('Uploading… 50%')).toBeOnTheScreen();
  });

  it('is in the invitation when Send is pressed before it finishes', async () => {
    await pressButton('Next: add guests');
    await pressButton('Next: review and send');
    await pressButton('Send 1 invitation');

    resumeUploads();

    await expectStoredEvents(host, [{ status: 'sent', photo: { key } }]);
  });
});

describe('a photo picked in airplane mode', () => {
  let key: string;

  beforeEach(async () => {
    await setAirplaneMode(true);
    key = await addPhoto();
  });

  it('uploads after the cache is emptied and the app restarts', async () => {
    deleteFiles([Paths.cache]);
    await restartApp();

    await setAirplaneMode(false);

    await expectStoredEvents(host, [{ photo: { key } }]);
  });

  it('uploads with its draft on a retry after a refusal', async () => {
    await fillField('Title', 'Picnic');
    await setKeyFault(key, 'refusal');
    await setAirplaneMode(false);
    await findText('Your photo didn’t upload');
    await setKeyFault(key, 'none');

    await pressButton('Try again');

    await expectStoredEvents(host, [{ title: 'Picnic', photo: { key } }]);
  });

  it('moves to the new draft when its own was deleted on another phone', async () => {
    await callFunctionAs(host, 'deleteDraft', { draftId: eventId, kind: 'invitation' });
    await setAirplaneMode(false);

    await pressButton('Keep as a new draft');

    await expectStoredEvents(host, [{ photo: { key } }]);
  });
});

describe('an uploaded photo', () => {
  it('shows on a second phone', async () => {
    const key = await addUploadedPhoto(host);
    await closeApp();
    await AsyncStorage.clear();
    deleteFiles();

    await launchApp(host);
    await openEvent();

    expect(await findDrawnPhotoKey()).toBe(key);
  });

  it('is removed from the phone at sign-out', async () => {
    await addUploadedPhoto(host);
    await pressButton('Back');
    await findText('Draft');
    await pressRole('tab', 'Account');

    await pressButton('Sign out');

    await waitFor(() => expect(listFileNames()).toEqual([]));
  });
});
