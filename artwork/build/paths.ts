import { join } from 'node:path';

/** All paths are relative to the repository root, the working directory of npm scripts. */
export const GENERATED_DIRECTORY = 'artwork/generated';
export const LAYER_DIRECTORY = join(GENERATED_DIRECTORY, 'layers');
export const DESIGN_DIRECTORY = join(GENERATED_DIRECTORY, 'designs');
export const MANIFEST_DIRECTORY = join(GENERATED_DIRECTORY, 'manifests');
