// The child process of `renderBitmaps`. Its arguments are a group name and the files to render.
import { join } from 'node:path';
import { hashFingerprint, listBitmaps, type RenderedBitmap } from './bitmaps';
import { loadGroup } from './designGroups';
import { writeFileAtomically } from './files';
import { LAYER_DIRECTORY } from './paths';

async function renderFiles([groupName = '', ...files]: string[]): Promise<void> {
  const bitmaps = listBitmaps(await loadGroup(groupName));
  for (const bitmap of bitmaps.filter(({ file }) => files.includes(file))) {
    writeFileAtomically(join(LAYER_DIRECTORY, bitmap.file), await bitmap.render());
    const message: RenderedBitmap = { file: bitmap.file, hash: hashFingerprint(bitmap) };
    process.send?.(message);
  }
}

void renderFiles(process.argv.slice(2));
