import { z } from 'zod';
import { create } from 'zustand';
import { deviceStorage } from '@/services/device/storage';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  hiddenAdIds: z.array(z.string()),
});
type Preferences = z.infer<typeof preferencesSchema>;

/** Choices that belong to the phone, whoever is signed in. */
export const usePreferenceStore = create<Preferences>(() => ({
  appearance: 'system',
  hiddenAdIds: [],
}));

export async function loadPreferences(): Promise<void> {
  const stored = await deviceStorage.read(STORAGE_KEY, preferencesSchema);
  usePreferenceStore.setState(stored ?? usePreferenceStore.getInitialState());
}

export function changePreferences(changes: Partial<Preferences>): void {
  usePreferenceStore.setState(changes);
  deviceStorage.write(STORAGE_KEY, usePreferenceStore.getState()).catch((error: unknown) => {
    console.warn('The preferences were not stored', error);
  });
}
