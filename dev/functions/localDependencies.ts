import { resolve } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getCurrentStack } from '@/dev/stack/stack';
import { createDependencies, type Dependencies } from '@/functions/src/dependencies';
import type { Settings } from '@/functions/src/settings';
import { createLocalSettings } from './localSettings';

/** Returns the production dependencies, pointed at the emulators and the inbox. */
export function createLocalDependencies(
  projectId: string = getCurrentStack().projectId,
  settings: Settings = createLocalSettings(getCurrentStack()),
): Dependencies {
  const assetDirectory = resolve(process.env.PROJECT_ROOT ?? '.', 'artwork/generated');
  return createDependencies(initializeApp({ projectId }, projectId), settings, assetDirectory);
}
