import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { AppState } from 'react-native';
import type { z } from 'zod';
import { useSession } from './useSession';

const KEY_PREFIX = 'screenState/';

function logStorageError(error: unknown): void {
  console.warn('The stored screen state was not updated', error);
}

/**
 * Like `useState`, but restores the value if the system killed the app while the caller was mounted,
 * as Android can while the photo picker is open. `key` and `schema` must not change.
 */
export function useRestorableState<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const { storage } = useSession();
  const [unchangedValue] = useState(initialValue);
  const [value, setValue] = useState(unchangedValue);
  const storageKey = KEY_PREFIX + key;

  useEffect(() => {
    void storage.read(storageKey, schema).then((storedValue) => {
      if (storedValue !== null)
        setValue((current) => (current === unchangedValue ? storedValue : current));
    });
    return () => {
      // In the background, it is the system that unmounts a screen, not the user.
      if (AppState.currentState !== 'background') storage.remove(storageKey).catch(logStorageError);
    };
  }, [storage, storageKey, schema, unchangedValue]);

  useEffect(() => {
    if (value !== unchangedValue) storage.write(storageKey, value).catch(logStorageError);
  }, [storage, storageKey, value, unchangedValue]);

  return [value, setValue];
}
