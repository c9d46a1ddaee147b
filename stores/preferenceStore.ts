import { z } from 'zod';
import { create } from 'zustand';
import { designSchema, type Design } from '@/domain/design';
import { deviceStorage } from '@/services/device/storage';

const STORAGE_KEY = 'preferences';

const RECENT_DESIGN_COUNT = 100;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  hiddenAdIds: z.array(z.string()),
  /** The designs that were opened last, which the catalogue still offers offline. */
  recentDesigns: z.array(designSchema).catch([]),
});
type Preferences = z.infer<typeof preferencesSchema>;

/** Choices that belong to the phone, whoever is signed in. */
export const usePreferenceStore = create<Preferences>(() => ({
  appearance: 'system',
  hiddenAdIds: [],
  recentDesigns: [],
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

export function recordRecentDesign(design: Design): void {
  const others = usePreferenceStore.getState().recentDesigns.filter(({ id }) => id !== design.id);
  changePreferences({ recentDesigns: [design, ...others].slice(0, RECENT_DESIGN_COUNT) });
}
