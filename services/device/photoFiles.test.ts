import { File, Paths } from 'expo-file-system';
import { deleteFiles } from '@/tests/support/app/files';
import { openPhotoFiles } from './photoFiles';

async function addPhoto(userId: string, key: string) {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('jpeg');
  await openPhotoFiles(userId).add(key, source.uri);
}

describe('photo files', () => {
  it('lists no keys before the first photo', async () => {
    expect(await openPhotoFiles('dana').listKeys()).toEqual([]);
  });

  it('keeps a photo when the system empties the cache directory', async () => {
    await addPhoto('dana', 'a');

    deleteFiles([Paths.cache]);

    expect(await openPhotoFiles('dana').findUri('a')).toMatch(/a\.jpg$/);
  });

  it('removes only the given key', async () => {
    await addPhoto('dana', 'a');
    await addPhoto('dana', 'b');

    await openPhotoFiles('dana').remove('a');

    expect(await openPhotoFiles('dana').listKeys()).toEqual(['b']);
  });

  it('keeps the photos of other users in removeAll', async () => {
    await addPhoto('dana', 'a');
    await addPhoto('sam', 'b');

    await openPhotoFiles('dana').removeAll();

    expect(await openPhotoFiles('sam').listKeys()).toEqual(['b']);
  });

  it('does not keep the partial file of a failed download', async () => {
    const files = openPhotoFiles('dana');
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('jp');
      throw new Error('Connection lost');
    });

    await expect(files.download('a', {})).rejects.toThrow('Connection lost');

    expect(await files.findUri('a')).toBeNull();
  });
});
