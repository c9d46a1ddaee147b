import { File } from 'expo-file-system';
import { listFileNames } from '@/tests/support/app/files';
import { phone } from '@/tests/support/app/phone';
import { photoLibraryService } from './photoLibraryService';

const { pickPhoto } = photoLibraryService;

describe('pickPhoto', () => {
  it('resolves to null when the picker is cancelled', async () => {
    phone.pickedPhoto = null;

    expect(await pickPhoto()).toBeNull();
  });

  it('leaves only the encoded file', async () => {
    const { uri } = await pickPhoto();

    expect(listFileNames()).toEqual([new File(uri).name]);
  });

  it('leaves no file when the photo is unreadable', async () => {
    phone.pickedPhoto = 'unreadable';

    await expect(pickPhoto()).rejects.toThrow('cannot be decoded');

    expect(listFileNames()).toEqual([]);
  });
});
