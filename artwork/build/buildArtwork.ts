// Usage: npm run artwork:build [-- <design id pattern>]
import { DESIGN_SOURCES } from '@/artwork/drawings';
import { isBitmapStale, listBitmaps, renderBitmaps } from './bitmaps';
import { writeDesignDocument } from './documents';
import { pruneOutputs } from './prune';
import { selectDesigns } from './selectDesigns';

async function buildArtwork(pattern: string | undefined): Promise<void> {
  const sources = selectDesigns(DESIGN_SOURCES, pattern);
  const staleBitmaps = listBitmaps(sources).filter(isBitmapStale);
  await renderBitmaps(staleBitmaps);
  for (const source of sources) await writeDesignDocument(source, DESIGN_SOURCES.indexOf(source));
  if (pattern === undefined) pruneOutputs(DESIGN_SOURCES);
  console.log(`Built ${sources.length} designs and rendered ${staleBitmaps.length} bitmaps`);
}

void buildArtwork(process.argv[2]);
