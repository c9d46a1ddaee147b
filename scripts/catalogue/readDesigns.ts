import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DESIGN_DIRECTORY } from '@/artwork/build/paths';
import type { DesignDocument } from '@/domain/design';

/** Reads the output of `npm run artwork:build`: all designs, or those in `designIds`. */
export function readDesigns(designIds?: string[]): DesignDocument[] {
  const fileNames = designIds?.map((id) => `${id}.json`) ?? readdirSync(DESIGN_DIRECTORY);
  return fileNames.map(
    (name) => JSON.parse(readFileSync(join(DESIGN_DIRECTORY, name), 'utf8')) as DesignDocument,
  );
}
