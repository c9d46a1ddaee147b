import { useEffect } from 'react';
import { showToast } from '@/stores/toastStore';
import type { ActionFailure } from './useAction';

/** Reports the failure of an action whose control has no room for a banner. */
export function useFailureToast({ failure }: { failure: ActionFailure | null }): void {
  useEffect(() => {
    if (failure) showToast({ message: failure.message });
  }, [failure]);
}
