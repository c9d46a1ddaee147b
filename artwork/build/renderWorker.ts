// The child process of `renderBitmaps`. Its arguments are the bitmap files to render.
import { join } from 'node:path';
import { DESIGN_SOURCES } from '@/artwork/drawings';
import { hashFingerprint, listBitmaps, type RenderedBitmap } from './bitmaps';
import { writeFileAtomically } from './files';
import { LAYER_DIRECTORY } from './paths';

async function renderFiles(files: string[]): Promise<void> {
  const bitmaps = listBitmaps(DESIGN_SOURCES).filter((bitmap) => files.includes(bitmap.file));
  for (const bitmap of bitmaps) {
    writeFileAtomically(join(LAYER_DIRECTORY, bitmap.file), await bitmap.render());
    const message: RenderedBitmap = { file: bitmap.file, hash: hashFingerprint(bitmap) };
    process.send?.(message);
  }
}

void renderFiles(process.argv.slice(2));
