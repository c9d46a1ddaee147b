import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { DesignSource } from '@/artwork/engine/designSource';
import { listBitmaps } from './bitmaps';
import { listGroupNames } from './designGroups';
import { listFiles } from './files';
import { writeRecordedHash } from './manifest';
import { DESIGN_DIRECTORY, LAYER_DIRECTORY } from './paths';

/** Deletes the bitmaps, manifest entries and documents that belong to none of `sources`. */
export function pruneOutputs(sources: DesignSource[]): void {
  const bitmapFiles = new Set(listBitmaps(sources).map((bitmap) => bitmap.file));
  for (const file of listFiles(LAYER_DIRECTORY, '.webp')) {
    if (bitmapFiles.has(file)) continue;
    rmSync(join(LAYER_DIRECTORY, file));
    writeRecordedHash(file, undefined);
  }
  const documentFiles = new Set(listGroupNames().map((name) => `${name}.json`));
  for (const file of listFiles(DESIGN_DIRECTORY, '.json')) {
    if (!documentFiles.has(file)) rmSync(join(DESIGN_DIRECTORY, file));
  }
}
