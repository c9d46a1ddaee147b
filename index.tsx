import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { readAppConfig } from '@/config/appConfig';
import { storeBillingService } from '@/services/billing/storeBillingService';
import { createCatalogueService } from '@/services/catalogue/catalogueService';
import { deviceServices } from '@/services/device/deviceServices';
import { createFirebaseClients } from '@/services/firebase/firebaseClients';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { createReactNativePersistence } from '@/services/firebase/reactNativePersistence';
import type { Services } from '@/services/services';

const config = readAppConfig();

const services: Services = {
  ...deviceServices,
  ...createFirebaseServices(createFirebaseClients(config.firebase, createReactNativePersistence())),
  billing: storeBillingService,
  catalogue: createCatalogueService(config.catalogueUrl),
  siteUrl: config.siteUrl,
};

registerRootComponent(() => <App services={services} />);
