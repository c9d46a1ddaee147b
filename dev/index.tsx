import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { deviceServices } from '@/services/device/deviceServices';
import { createReactNativePersistence } from '@/services/firebase/reactNativePersistence';
import { DevPanel } from './client/DevPanel';
import { connectEmulatorClients, createEmulatorServices } from './client/emulatorServices';
import { applyFaults } from './client/faults';
import { previewServices } from './preview/previewServices';

const isBrowser = Platform.OS === 'web';
const clients = connectEmulatorClients(
  isBrowser ? browserLocalPersistence : createReactNativePersistence(),
);
const services = {
  ...(isBrowser ? previewServices : deviceServices),
  ...createEmulatorServices(clients),
};
const faultyServices = applyFaults(services);

registerRootComponent(() => (
  <>
    <App services={faultyServices} />
    <DevPanel auth={services.auth} />
  </>
));
