import { isBitmapStale, listBitmaps } from './build/bitmaps';
import { computeRevision, readDesignDocuments } from './build/documents';
import { listFiles } from './build/files';
import { LAYER_DIRECTORY } from './build/paths';
import { DESIGN_SOURCES } from './drawings';

const sourceIds = DESIGN_SOURCES.map((source) => source.id);

it('gives every design source a unique id', () => {
  expect(sourceIds).toEqual([...new Set(sourceIds)]);
});

describe('the output of npm run artwork:build', () => {
  const documents = readDesignDocuments();
  const bitmaps = listBitmaps(DESIGN_SOURCES);

  it('has one document for each design source, in the same order', () => {
    expect(documents.map((document) => document.id)).toEqual(sourceIds);
  });

  it('has the current definition of every design', () => {
    const staleIds: string[] = [];
    for (const { id, createDefinition } of DESIGN_SOURCES) {
      const revision = computeRevision(createDefinition());
      if (documents.find((document) => document.id === id)?.revision !== revision)
        staleIds.push(id);
    }
    expect(staleIds).toEqual([]);
  });

  it('has a current rendering of every bitmap', () => {
    expect(bitmaps.filter(isBitmapStale).map((bitmap) => bitmap.file)).toEqual([]);
  });

  it('has no unused bitmap', () => {
    const usedFiles = new Set(bitmaps.map((bitmap) => bitmap.file));
    expect(listFiles(LAYER_DIRECTORY, '.webp').filter((file) => !usedFiles.has(file))).toEqual([]);
  });
});
