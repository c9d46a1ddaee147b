import { Linking, Platform } from 'react-native';
import { setAirplaneMode } from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { expectStoredEvents } from '@/tests/support/app/events';
import type { Host } from '@/tests/support/app/hosts';
import { findText, pressButton } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import { addPhoto, launchAtPhotoEditor } from '@/tests/support/app/photos';

let host: Host;

describe('a subscriber who picks a photo', () => {
  beforeEach(async () => {
    ({ host } = await launchAtPhotoEditor());
  });

  it('gets 3000 × 4000 pixels stored as 1536 × 2048', async () => {
    phone.pickedPhoto = { width: 3000, height: 4000 };

    await pressButton('Add');

    await expectStoredEvents(host, [{ photo: { width: 1536, height: 2048 } }]);
  });

  it('is told when the photo is unreadable', async () => {
    phone.pickedPhoto = 'unreadable';

    await pressButton('Add');

    expect(await findText(/^We couldn’t add that photo/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    it('can open Settings after denying access', async () => {
      phone.photoAccess = 'denied';
      await pressButton('Add');

      await pressButton('Open Settings');

      expect(Linking.openSettings).toHaveBeenCalled();
    });
  } else {
    it('needs no storage permission', async () => {
      phone.photoAccess = 'denied';

      const key = await addPhoto();

      await expectStoredEvents(host, [{ photo: { key } }]);
    });
  }

  it('is told that it needs a plan if the subscription ends before the upload', async () => {
    await setAirplaneMode(true);
    await addPhoto();
    await writeDocuments({ [`users/${host.id}`]: { tier: 'free' } });

    await setAirplaneMode(false);

    expect(await findText('This photo needs a plan')).toBeOnTheScreen();
  });
});
