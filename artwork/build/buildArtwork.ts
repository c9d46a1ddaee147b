// Usage: npm run artwork:build [-- <group name pattern>]
import { listDesignProblems } from '@/artwork/checks/designProblems';
import { listDuplicateProblems } from '@/artwork/checks/duplicateProblems';
import type { DesignSource } from '@/artwork/engine/designSource';
import { readDesigns } from '@/scripts/catalogue/readDesigns';
import { listStaleBitmaps, renderBitmaps } from './bitmaps';
import { listGroupNames, loadGroup } from './designGroups';
import { writeGroupDocuments } from './documents';
import { pruneOutputs } from './prune';

async function buildGroup(name: string): Promise<DesignSource[]> {
  const sources = await loadGroup(name);
  const staleBitmaps = listStaleBitmaps(sources);
  await renderBitmaps(name, staleBitmaps);
  const documents = await writeGroupDocuments(name, sources);
  const problems = (await Promise.all(documents.map(listDesignProblems))).flat();
  console.log(
    [
      `${name}: ${sources.length} designs, ${staleBitmaps.length} bitmaps rendered`,
      ...problems,
    ].join('\n  '),
  );
  if (problems.length > 0) process.exitCode = 1;
  return sources;
}

async function buildArtwork(pattern: string | undefined): Promise<void> {
  const sources: DesignSource[] = [];
  for (const name of listGroupNames(pattern)) sources.push(...(await buildGroup(name)));
  if (pattern === undefined) pruneOutputs(sources);
  for (const problem of listDuplicateProblems(readDesigns())) {
    console.log(problem);
    process.exitCode = 1;
  }
}

void buildArtwork(process.argv[2]);
