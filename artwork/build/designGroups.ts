import { basename } from 'node:path';
import type { DesignSource } from '@/artwork/engine/designSource';
import { listFiles } from './files';

const SOURCE_DIRECTORY = 'artwork/drawings/designs';

/** A group is one file in `drawings/designs/`. Throws if none matches the regular expression. */
export function listGroupNames(pattern = '.'): string[] {
  const names = listFiles(SOURCE_DIRECTORY, '.ts')
    .map((file) => basename(file, '.ts'))
    .filter((name) => new RegExp(pattern).test(name));
  if (names.length === 0)
    throw new Error(`No file in ${SOURCE_DIRECTORY} matches the pattern "${pattern}"`);
  return names.sort();
}

export async function loadGroup(name: string): Promise<DesignSource[]> {
  const { DESIGNS } = (await import(`../drawings/designs/${name}.ts`)) as {
    DESIGNS: DesignSource[];
  };
  return DESIGNS;
}
