import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { deviceServices } from '@/services/device/deviceServices';
import { createReactNativePersistence } from '@/services/firebase/reactNativePersistence';
import { fakeBilling } from './billing/fakeBilling';
import { FakeStoreSheet } from './billing/FakeStoreSheet';
import { DevPanel } from './client/DevPanel';
import { connectEmulatorClients, createEmulatorServices } from './client/emulatorServices';
import { applyFaults } from './client/faults';
import { previewServices } from './preview/previewServices';

const isBrowser = Platform.OS === 'web';
const clients = connectEmulatorClients(
  isBrowser ? browserLocalPersistence : createReactNativePersistence(),
);
const services = applyFaults({
  ...(isBrowser ? previewServices : deviceServices),
  ...createEmulatorServices(clients),
  billing: fakeBilling,
});

registerRootComponent(() => (
  <App services={services}>
    <DevPanel />
    <FakeStoreSheet />
  </App>
));
