import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DESIGN_DIRECTORY } from '@/artwork/build/paths';
import type { DesignDocument } from '@/domain/design';

/** Reads the built designs of one file in `artwork/drawings/designs/`. */
export function readGroupDesigns(groupName: string): DesignDocument[] {
  const path = join(DESIGN_DIRECTORY, `${groupName}.json`);
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as DesignDocument[]) : [];
}

/** Reads the output of `npm run artwork:build`: all designs, or those in `designIds`. */
export function readDesigns(designIds?: string[]): DesignDocument[] {
  const designs = readdirSync(DESIGN_DIRECTORY).flatMap((file) =>
    readGroupDesigns(basename(file, '.json')),
  );
  if (!designIds) return designs;
  return designIds.map((designId) => {
    const design = designs.find(({ id }) => id === designId);
    if (!design) throw new Error(`No built design has the id "${designId}"`);
    return design;
  });
}
