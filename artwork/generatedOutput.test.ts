import { readDesigns, readGroupDesigns } from '@/scripts/catalogue/readDesigns';
import { listStaleBitmaps } from './build/bitmaps';
import { listGroupNames, loadGroup } from './build/designGroups';
import { computeRevision } from './build/documents';
import { listFiles } from './build/files';
import { LAYER_DIRECTORY } from './build/paths';
import { listDesignProblems } from './checks/designProblems';

describe.each(listGroupNames())('the built designs of %s', (groupName) => {
  const documents = readGroupDesigns(groupName);

  it('match their source', async () => {
    const sources = await loadGroup(groupName);
    expect(documents.map(({ revision }) => revision)).toEqual(sources.map(computeRevision));
  });

  it('meet the requirements for layers, slots, contrast and long text', async () => {
    expect((await Promise.all(documents.map(listDesignProblems))).flat()).toEqual([]);
  });
});

test('every bitmap has a current rendering', async () => {
  const sources = (await Promise.all(listGroupNames().map(loadGroup))).flat();
  expect(listStaleBitmaps(sources).map(({ file }) => file)).toEqual([]);
});

test('every bitmap is used by a design', () => {
  const usedFiles = new Set(
    readDesigns().flatMap(({ layers }) =>
      layers.map((layer) => layer.type === 'bitmap' && layer.file),
    ),
  );
  expect(listFiles(LAYER_DIRECTORY, '.webp').filter((file) => !usedFiles.has(file))).toEqual([]);
});
