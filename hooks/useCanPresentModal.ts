import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { DURATIONS_MS } from '@/constants/motion';

let lastDismissalTime = -Infinity;

/** iOS drops a modal that is presented while another is being dismissed, so this waits for that. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS === 'android');
  useEffect(() => {
    const delayMs = Math.max(
      0,
      lastDismissalTime + DURATIONS_MS.modalDismissal - performance.now(),
    );
    const timer = setTimeout(() => setCanPresent(true), delayMs);
    return () => {
      clearTimeout(timer);
      lastDismissalTime = performance.now();
    };
  }, []);
  return canPresent;
}
