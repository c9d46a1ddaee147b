import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean): void {
  useConnectivityStore.setState({ isOnline });
}
