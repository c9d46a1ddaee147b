import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCurrentInstant, MINUTE_MS, type Instant } from '@/domain/primitives';

/** Returns the time, updated every minute and when the app returns to the foreground. */
export function useNow(): Instant {
  const [now, setNow] = useState(getCurrentInstant);

  useEffect(() => {
    const updateNow = (): void => setNow(getCurrentInstant());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
