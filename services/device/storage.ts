import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;
/** The unwritten value of a key whose latest change is a removal. */
const REMOVED = Symbol('removed');

/** JSON values in AsyncStorage, each with the format version under which it was written. */
export interface Storage {
  /** Resolves to null if the value is missing or unreadable. It never changes what is stored. */
  read: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  listKeys: (keyPrefix: string) => Promise<string[]>;
  /** Returns the length of each serialised value. */
  measureValues: (keyPrefix: string) => Promise<{ key: string; length: number }[]>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Removes every value of the namespace and ignores later writes. */
  destroy: () => Promise<void>;
}

export function createStorage(namespace: string): Storage {
  const prefix = `${namespace}/`;
  const unwrittenValues = new Map<string, unknown>();
  let lastOperation = Promise.resolve();
  let isDestroyed = false;

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  /** In a burst of writes to one key, only the latest value is serialised. */
  async function writeLatestValue(key: string): Promise<void> {
    if (isDestroyed || !unwrittenValues.has(key)) return;
    const value = unwrittenValues.get(key);
    if (value === REMOVED) {
      await AsyncStorage.removeItem(prefix + key);
    } else {
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      await AsyncStorage.setItem(prefix + key, json);
    }
    if (unwrittenValues.get(key) === value) unwrittenValues.delete(key);
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    unwrittenValues.set(key, value);
    return enqueueOperation(() => writeLatestValue(key));
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix + keyPrefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,
    write: writeValue,
    remove: (key) => writeValue(key, REMOVED),

    async measureValues(keyPrefix) {
      const pairs = await AsyncStorage.multiGet(
        (await listKeys(keyPrefix)).map((key) => prefix + key),
      );
      return pairs.map(([key, json]) => ({
        key: key.slice(prefix.length),
        length: json?.length ?? 0,
      }));
    },

    async read(key, schema) {
      const recordSchema = z.object({
        formatVersion: z.literal(FORMAT_VERSION),
        value: z.unknown(),
      });
      try {
        const json = await AsyncStorage.getItem(prefix + key);
        return json === null ? null : schema.parse(recordSchema.parse(JSON.parse(json)).value);
      } catch (error) {
        console.warn(`The stored value of key "${key}" is unreadable`, error);
        return null;
      }
    },

    destroy() {
      isDestroyed = true;
      return enqueueOperation(async () =>
        AsyncStorage.multiRemove((await listKeys('')).map((key) => prefix + key)),
      );
    },
  };
}

/** Holds what belongs to the phone and outlives a sign-out. */
export const deviceStorage = createStorage('device');
