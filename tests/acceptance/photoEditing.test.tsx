import { waitFor } from '@testing-library/react-native';
import { restartApp } from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { expectStoredEvents } from '@/tests/support/app/events';
import { listFileNames } from '@/tests/support/app/files';
import type { Host } from '@/tests/support/app/hosts';
import { expectNoText, findRole, pressButton, pressRole } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import {
  addUploadedPhoto,
  findDrawnPhotoKey,
  launchAtPhotoEditor,
  openCropper,
} from '@/tests/support/app/photos';
import { launchAtEditor, openDesign, openEvent } from '@/tests/support/app/screens';

let host: Host;

function endSubscription() {
  return writeDocuments({ [`users/${host.id}`]: { tier: 'free' } });
}

async function changeDesign(title: string) {
  await pressButton('Change design');
  await openDesign(title);
  await pressButton('Use this design');
  await findRole('heading', 'New invitation');
}

describe('a free user', () => {
  it('gets the Paywall from the photo row', async () => {
    await launchAtEditor({ designId: 'say-cheese' });

    await pressButton('Your photo, Comes with any plan');

    expect(await findRole('heading', /photo/)).toBeOnTheScreen();
  });
});

describe('a draft with a photo', () => {
  let key: string;

  beforeEach(async () => {
    ({ host } = await launchAtPhotoEditor());
    key = await addUploadedPhoto(host);
  });

  it('is moved and zoomed without a gesture', async () => {
    await openCropper();

    await pressButton('Zoom in');
    await pressButton('Move left');

    await expectStoredEvents(host, [
      { photo: { crop: { zoom: 1.25, centerX: expect.closeTo(0.52) } } },
    ]);
  });

  it('keeps it when the picker is cancelled', async () => {
    phone.pickedPhoto = null;

    await pressButton('Change');

    expect(await findDrawnPhotoKey()).toBe(key);
  });

  it('keeps only its replacement on the phone after a restart', async () => {
    await pressButton('Change');
    const newKey = await findDrawnPhotoKey(key);
    await expectStoredEvents(host, [{ photo: { key: newKey } }]);

    await restartApp();

    await waitFor(() => expect(listFileNames()).toEqual([`${newKey}.jpg`]));
  });

  it('gets it back when its removal is undone', async () => {
    await openCropper();
    await pressButton('Remove');
    await expectStoredEvents(host, [{ photo: null }]);

    await pressButton('Undo');

    await expectStoredEvents(host, [{ photo: { key } }]);
  });

  it('shows it again after a change to a design without a slot and back', async () => {
    await changeDesign('Dino Roar');
    await expectNoText('Your photo');

    await changeDesign('Around the Sun');

    expect(await findDrawnPhotoKey()).toBe(key);
  });

  describe('after a lapse', () => {
    beforeEach(async () => {
      await endSubscription();
      await pressButton('Back');
      await pressRole('tab', 'Account');
      await findRole('button', 'See plans');
      await pressRole('tab', 'Events');
      await openEvent();
    });

    it('opens the Paywall instead of replacing it', async () => {
      await pressButton('Change');

      expect(await findRole('heading', /photo/)).toBeOnTheScreen();
    });

    it('removes it after a confirmation', async () => {
      await openCropper();
      await pressButton('Remove');

      await pressButton('Remove anyway');

      await expectStoredEvents(host, [{ photo: null }]);
    });
  });
});
