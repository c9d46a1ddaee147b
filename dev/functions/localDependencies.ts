import { resolve } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createFakeMediaStore } from '@/dev/media/fakeMediaStore';
import { getCurrentStack, getMediaServerUrl } from '@/dev/stack/stack';
import { getCurrentInstant } from '@/domain/primitives';
import { createDependencies, type Dependencies } from '@/functions/src/dependencies';
import type { Settings } from '@/functions/src/settings';
import { createFakeBounceSource } from './fakeBounceSource';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';
import { createLocalSettings } from './localSettings';

/** Returns the production dependencies, pointed at the emulators, the inbox and the fakes. */
export function createLocalDependencies(
  projectId: string = getCurrentStack().projectId,
  settings: Settings = createLocalSettings(getCurrentStack()),
  getNow = getCurrentInstant,
): Dependencies {
  const projectRoot = process.env.PROJECT_ROOT as string | undefined;
  const assetDirectory = resolve(projectRoot ?? '.', 'artwork/generated');
  const app = initializeApp({ projectId }, projectId);
  const dependencies = { ...createDependencies(app, settings, assetDirectory), getNow };
  return {
    ...dependencies,
    bounceSource: settings.BOUNCE_ADDRESS
      ? dependencies.bounceSource
      : createFakeBounceSource(dependencies.database),
    mediaStore: createFakeMediaStore({
      serverUrl: getMediaServerUrl(getCurrentStack()),
      photosUrl: settings.PHOTOS_URL,
    }),
    loadReceiptVerifier: (store) => Promise.resolve(createFakeReceiptVerifier(dependencies, store)),
  };
}
