import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ConnectivityService, ContactsAccess, Services } from '@/services/services';
import { addTestMessages } from './fakePush';

interface Faults {
  network: 'online' | 'offline' | 'callablesFail';
  store: 'available' | 'unavailable';
  /** Applies to the browser preview's address book. */
  contactsAccess: ContactsAccess | 'failing';
  /** Applies to the browser preview's photo picker. */
  photoAccess: 'granted' | 'denied';
}

/** It is stored, so that a restart can be tried while offline. */
export const useFaults = create(
  persist(
    (): Faults => ({
      network: 'online',
      store: 'available',
      contactsAccess: 'granted',
      photoAccess: 'granted',
    }),
    {
      name: 'dev/faults',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

function addOfflineSwitch(connectivity: ConnectivityService): ConnectivityService {
  return {
    subscribe(listener) {
      let isConnected = true;
      const reportState = (): void =>
        listener(isConnected && useFaults.getState().network !== 'offline');
      const subscriptions = [
        useFaults.subscribe(reportState),
        connectivity.subscribe((isOnline) => {
          isConnected = isOnline;
          reportState();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Returns `services` under the control of the dev panel. */
export function applyFaults(services: Services): Services {
  return {
    ...services,
    connectivity: addOfflineSwitch(services.connectivity),
    push: addTestMessages(services.push),
    callFunction: (name, request) =>
      useFaults.getState().network === 'online'
        ? services.callFunction(name, request)
        : Promise.reject(new Error(`The dev panel blocked the callable "${name}"`)),
  };
}
