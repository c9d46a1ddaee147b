import { bundledDesigns } from './bundledDesigns';
import { createCatalogueService } from './catalogueService';

describe('the catalogue index', () => {
  it('leaves out only the design whose category this release does not know', () => {
    const design = { ...bundledDesigns[0], thumbUrl: 'thumbnail.webp' };
    const { schema } = createCatalogueService('').queryDesigns();

    expect(schema.parse([{ ...design, category: 'retirement' }, design])).toEqual([design]);
  });
});
