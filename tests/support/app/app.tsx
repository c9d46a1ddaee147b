import { cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Profiler } from 'react';
import { App } from '@/app/App';
import { connectEmulatorClients, createEmulatorServices } from '@/dev/client/emulatorServices';
import { storeBillingService } from '@/services/billing/storeBillingService';
import { deviceServices } from '@/services/device/deviceServices';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { createReactNativePersistence } from '@/services/firebase/reactNativePersistence';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { useToastStore } from '@/stores/toastStore';
import type { Host } from './hosts';
import { findRole, recordCommit } from './interactions';
import { phone, reportConnectivity } from './phone';

let clients: FirebaseClients | null = null;

/** Renders the app as the production entry does. With `host`, it signs in and waits for the tabs. */
export async function launchApp(host?: Host) {
  clients = connectEmulatorClients(createReactNativePersistence());
  if (!phone.isServerReachable) await disableNetwork(clients.firestore);
  const services = {
    ...deviceServices,
    ...createEmulatorServices(clients),
    billing: storeBillingService,
  };

  if (host) await services.auth.signIn(host.customToken);
  render(
    <Profiler id="app" onRender={recordCommit}>
      <App services={services} />
    </Profiler>,
  );
  if (host) await findRole('tab', 'Events');
}

/** Discards what the app's process holds in memory. AsyncStorage is kept. */
export async function closeApp() {
  await cleanupAsync();
  if (clients) await deleteApp(clients.auth.app);
  clients = null;
  for (const store of [useConnectivityStore, useToastStore])
    store.setState(store.getInitialState());
}

export async function restartApp() {
  await closeApp();
  await launchApp();
}

/** Cuts or restores the app's requests without telling the app. Also works before `launchApp`. */
export async function setServerReachable(isReachable: boolean) {
  phone.isServerReachable = isReachable;
  if (clients) await (isReachable ? enableNetwork : disableNetwork)(clients.firestore);
}

/** Like `setServerReachable`, and the system reports the change to the app. */
export async function setAirplaneMode(isEnabled: boolean) {
  await setServerReachable(!isEnabled);
  reportConnectivity(!isEnabled);
}
