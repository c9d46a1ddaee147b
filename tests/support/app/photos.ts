import { waitFor } from '@testing-library/react-native';
import { launchApp } from './app';
import { createDraft, expectStoredEvents } from './events';
import { createSubscriber, type Host } from './hosts';
import { findRole, getTopLayer, pressButton } from './interactions';
import { phone } from './phone';
import { openEvent } from './screens';

/** Opens a subscriber's draft whose design has a photo slot. */
export async function launchAtPhotoEditor() {
  const host = await createSubscriber();
  const draft = await createDraft(host, { designId: 'say-cheese' });
  await launchApp(host);
  await openEvent();
  await findRole('button', /^Your photo, /);
  return { host, ...draft };
}

/** Waits until the screen draws a photo other than `previousKey`, and returns its key. */
export function findDrawnPhotoKey(previousKey?: string): Promise<string> {
  return waitFor(() => {
    const [image] = getTopLayer().queryAllByLabelText('Your photo');
    const key = /([^/]+)\.jpg$/.exec(image.props.source[0].uri)![1];
    expect(key).not.toBe(previousKey);
    return key;
  });
}

export async function addPhoto() {
  await pressButton('Add');
  return findDrawnPhotoKey();
}

export async function addUploadedPhoto(host: Host) {
  const key = await addPhoto();
  await expectStoredEvents(host, [{ photo: { key } }]);
  return key;
}

export function openCropper() {
  return pressButton('Your photo, Tap to move or zoom');
}

/** Holds uploads halfway, and returns a function that resumes them. */
export function pauseUploads() {
  let resumeUploads!: () => void;
  phone.uploadDelay = new Promise((resolve) => (resumeUploads = resolve));
  return resumeUploads;
}
