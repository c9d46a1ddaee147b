import { useConnectivityStore } from '@/stores/connectivityStore';

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
