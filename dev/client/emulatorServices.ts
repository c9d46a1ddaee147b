import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getCurrentStack, getFunctionUrl } from '@/dev/stack/stack';
import { createCatalogueService } from '@/services/catalogue/catalogueService';
import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/firebaseClients';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { createPhotoRequestFactory } from '@/services/firebase/photoRequests';
import type { DeviceServices, Services } from '@/services/services';

export function connectEmulatorClients(persistence: Persistence): FirebaseClients {
  const { projectId, host, ports } = getCurrentStack();
  const clients = createFirebaseClients({ apiKey: 'emulator', projectId }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

/** Returns the production services that talk to the server, pointed at the emulators. */
export function createEmulatorServices(
  clients: FirebaseClients,
): Omit<Services, keyof DeviceServices | 'billing'> {
  return {
    ...createFirebaseServices(clients),
    catalogue: createCatalogueService(getFunctionUrl(getCurrentStack(), 'catalogue')),
    createPhotoRequest: createPhotoRequestFactory(
      clients.auth,
      getFunctionUrl(getCurrentStack(), 'photos'),
    ),
    siteUrl: getFunctionUrl(getCurrentStack(), 'site'),
  };
}
