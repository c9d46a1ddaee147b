import { memoize } from '@/functions/src/memoize';
import type { Settings } from '@/functions/src/settings';
import type { LoadReceiptVerifier } from './receiptVerifier';

/** Imports each store's library at its first use, so that it does not slow other cold starts. */
export function createReceiptVerifierLoader(settings: Settings): LoadReceiptVerifier {
  const loaders = {
    appStore: memoize(async () => {
      if (!settings.APP_STORE_BUNDLE_ID) throw new Error('APP_STORE_BUNDLE_ID is not set');
      const { createAppStoreClients } = await import('./appStoreClients');
      const { createAppStoreVerifier } = await import('./appStoreVerifier');
      return createAppStoreVerifier(createAppStoreClients(settings));
    }),
    googlePlay: memoize(async () => {
      const packageName = settings.GOOGLE_PLAY_PACKAGE_NAME;
      if (!packageName) throw new Error('GOOGLE_PLAY_PACKAGE_NAME is not set');
      const { createGooglePlayClient, createGooglePlayVerifier } =
        await import('./googlePlayVerifier');
      return createGooglePlayVerifier(createGooglePlayClient(), packageName);
    }),
  };
  return (store) => loaders[store]();
}
