import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DESIGN_CATEGORIES } from '@/domain/design';
import { readDesignDocuments } from './build/documents';
import { GENERATED_DIRECTORY } from './build/paths';
import { PREMIUM_COMPOSITION_IDS } from './drawings/premiumCompositions';

const compositions = readDesignDocuments().filter(({ id, compositionId }) => id === compositionId);

describe('the premium compositions', () => {
  it('are built exactly as listed', () => {
    const builtIds = compositions.filter(({ premium }) => premium).map(({ id }) => id);

    expect(builtIds.sort()).toEqual([...PREMIUM_COMPOSITION_IDS].sort());
  });

  it('include no bundled design', () => {
    const files = readdirSync(join(GENERATED_DIRECTORY, 'bundled'));

    expect(PREMIUM_COMPOSITION_IDS.filter((id) => files.includes(`${id}-art.webp`))).toEqual([]);
  });

  it.each(DESIGN_CATEGORIES)('leave at least half of the %s category free', (category) => {
    const designs = compositions.filter((design) => design.category === category);

    expect(designs.filter(({ premium }) => premium).length).toBeLessThanOrEqual(designs.length / 2);
  });
});
