import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStorage, type Storage } from './storage';

let storage: Storage;

beforeEach(() => {
  storage = createStorage('users/1');
});

describe('reading', () => {
  it('returns null for a missing key', async () => {
    expect(await storage.read('key', z.string())).toBeNull();
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['another format version', '{"formatVersion":2,"value":"a"}'],
    ['a value of another type', '{"formatVersion":1,"value":7}'],
  ])('returns null for %s and leaves it stored', async (_, json) => {
    jest.mocked(console.warn).mockImplementationOnce(() => {});
    await AsyncStorage.setItem('users/1/key', json);

    expect(await storage.read('key', z.string())).toBeNull();
    expect(await AsyncStorage.getItem('users/1/key')).toBe(json);
  });
});

describe('a burst of operations on one key', () => {
  it('writes only the latest value', async () => {
    await Promise.all(['a', 'b', 'c'].map((value) => storage.write('key', value)));

    expect(await storage.read('key', z.string())).toBe('c');
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('leaves no value if a removal comes last', async () => {
    await Promise.all([storage.write('key', 'a'), storage.remove('key')]);

    expect(await storage.listKeys('')).toEqual([]);
  });

  it('keeps a value that is written after a removal', async () => {
    await Promise.all([
      storage.write('key', 'a'),
      storage.remove('key'),
      storage.write('key', 'b'),
    ]);

    expect(await storage.read('key', z.string())).toBe('b');
  });

  it('rejects only the write that failed', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    const results = await Promise.allSettled(
      ['a', 'b'].map((value) => storage.write('key', value)),
    );

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
    expect(await storage.read('key', z.string())).toBe('b');
  });
});

describe('destroying a namespace', () => {
  it('keeps a namespace whose name starts with the same characters', async () => {
    await Promise.all([storage.write('key', 'a'), createStorage('users/12').write('key', 'b')]);

    await storage.destroy();

    expect(await AsyncStorage.getAllKeys()).toEqual(['users/12/key']);
  });

  it('discards pending and later writes', async () => {
    await Promise.all([storage.write('a', 1), storage.destroy(), storage.write('b', 2)]);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
