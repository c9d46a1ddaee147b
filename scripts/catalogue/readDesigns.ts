import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DESIGN_DIRECTORY } from '@/artwork/build/paths';
import type { DesignDocument } from '@/domain/design';
import { memoize } from '@/functions/src/memoize';

/** Reads the built designs of one file in `artwork/drawings/designs/`. */
export function readGroupDesigns(groupName: string): DesignDocument[] {
  const path = join(DESIGN_DIRECTORY, `${groupName}.json`);
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as DesignDocument[]) : [];
}

/** The designs of a theme share one revision, because distinct hashes do not compress in the index. */
function shareRevisions(designs: DesignDocument[]): DesignDocument[] {
  const revisionsByTheme = new Map<string, string>();
  for (const { theme, revision } of designs)
    revisionsByTheme.set(
      theme,
      createHash('sha256')
        .update((revisionsByTheme.get(theme) ?? '') + revision)
        .digest('hex'),
    );
  return designs.map((design) => ({
    ...design,
    revision: revisionsByTheme.get(design.theme) ?? design.revision,
  }));
}

const readAllDesigns = memoize(() =>
  shareRevisions(
    readdirSync(DESIGN_DIRECTORY).flatMap((file) => readGroupDesigns(basename(file, '.json'))),
  ),
);

/** Reads the output of `npm run artwork:build`: all designs, or those in `designIds`. */
export function readDesigns(designIds?: string[]): DesignDocument[] {
  const designs = readAllDesigns();
  if (!designIds) return designs;
  return designIds.map((designId) => {
    const design = designs.find(({ id }) => id === designId);
    if (!design) throw new Error(`No built design has the id "${designId}"`);
    return design;
  });
}
