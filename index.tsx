import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { readAppConfig } from '@/config/appConfig';
import { storeBillingService } from '@/services/billing/storeBillingService';
import { createCatalogueService } from '@/services/catalogue/catalogueService';
import { deviceServices } from '@/services/device/deviceServices';
import { createFirebaseClients } from '@/services/firebase/firebaseClients';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { createPhotoRequestFactory } from '@/services/firebase/photoRequests';
import { createReactNativePersistence } from '@/services/firebase/reactNativePersistence';
import type { Services } from '@/services/services';

const config = readAppConfig();
const clients = createFirebaseClients(config.firebase, createReactNativePersistence());

const services: Services = {
  ...deviceServices,
  ...createFirebaseServices(clients),
  billing: storeBillingService,
  catalogue: createCatalogueService(config.catalogueUrl),
  createPhotoRequest: createPhotoRequestFactory(clients.auth, config.photosUrl),
  siteUrl: config.siteUrl,
};

registerRootComponent(() => <App services={services} />);
