import { useEffect, useState } from 'react';
import type { SystemService } from '@/services/services';
import { loadPreferences, usePreferenceStore } from '@/stores/preferenceStore';

/** Loads the preferences, applies the appearance to native views, and returns whether they loaded. */
export function useLoadedPreferences(system: SystemService): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const appearance = usePreferenceStore((preferences) => preferences.appearance);

  useEffect(() => {
    void loadPreferences().then(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    system.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [system, appearance]);

  return isLoaded;
}
