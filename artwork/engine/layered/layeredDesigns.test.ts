import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { DesignSource } from '@/artwork/engine/designSource';
import type { Composition } from './composition';
import { createLayeredDesigns } from './layeredDesigns';

const COMPOSITION: Composition = {
  id: 'cake',
  title: 'Cake',
  altText: 'A cake',
  occasion: INVITATIONS.childBirthday,
  layout: 'stage',
  technique: 'gouache',
  typePairing: TYPE_PAIRINGS.retro,
  colorways: [
    { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint },
    { name: 'Deep Blue', palette: PALETTES.carnival, stock: STOCKS.navy },
  ],
};
const sources = createLayeredDesigns(PARTY_THEME, [COMPOSITION]);

const listBitmapLayers = ({ definition }: DesignSource) =>
  definition.layers.filter((layer) => layer.type === 'bitmap');

it('appends the colourway name to every id but the first', () => {
  expect(sources.map(({ definition }) => definition.id)).toEqual(['cake', 'cake-deep-blue']);
});

it('arranges all colourways alike', () => {
  const [first, second] = sources.map((source) => listBitmapLayers(source).map(({ box }) => box));
  expect(second).toEqual(first);
});

it('lists exactly the bitmaps that its layers use', () => {
  const source = sources[0]!;
  expect(new Set(source.bitmaps.map(({ file }) => file))).toEqual(
    new Set(listBitmapLayers(source).map(({ file }) => file)),
  );
});

it('gives a greeting card the slots of a card', () => {
  const [card] = createLayeredDesigns(PARTY_THEME, [{ ...COMPOSITION, occasion: CARDS.thankYou }]);
  const fields = card!.definition.textBlocks.flatMap(({ slots }) =>
    slots.map(({ field }) => field),
  );
  expect(fields).toEqual(['recipient', 'title', 'footer', 'sender']);
});
