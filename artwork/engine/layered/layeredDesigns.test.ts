import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { BitmapLayer, DesignDefinition } from '@/domain/design';
import type { Composition } from './composition';
import { createLayeredDesigns } from './layeredDesigns';
import { mixCompositions } from './mixCompositions';
import { createSampleText } from './sampleText';

const COMPOSITION: Composition = {
  id: 'cake',
  title: 'Cake',
  altText: 'A cake',
  category: 'birthday',
  tags: [],
  theme: PARTY_THEME,
  layout: 'stage',
  technique: 'gouache',
  typePairing: TYPE_PAIRINGS.retro,
  colorways: [
    { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint },
    { name: 'Deep Blue', palette: PALETTES.carnival, stock: STOCKS.navy },
  ],
  wording: { overline: 'Hooray', replyPrompt: 'RSVP to' },
  sample: { title: 'Ada turns five', startsAt: '2027-05-15T14:00', location: 'Home', host: 'Dana' },
};

const sources = createLayeredDesigns(COMPOSITION);
const listBitmapLayers = ({ layers }: DesignDefinition): BitmapLayer[] =>
  layers.filter((layer) => layer.type === 'bitmap');

it('appends the colourway name to every id but the first', () => {
  expect(sources.map((source) => source.id)).toEqual(['cake', 'cake-deep-blue']);
});

it('arranges all colourways alike', () => {
  const definitions = sources.map((source) => source.createDefinition());
  const [first, second] = definitions.map((definition) =>
    listBitmapLayers(definition).map((layer) => layer.box),
  );
  expect(second).toEqual(first);
});

it('lists exactly the bitmaps that its layers use', () => {
  const { bitmaps, createDefinition } = sources[0]!;
  const layers = listBitmapLayers(createDefinition());
  expect(new Set(bitmaps.map(({ file }) => file))).toEqual(new Set(layers.map(({ file }) => file)));
});

it('derives the sample weekday and reply deadline from the start', () => {
  expect(createSampleText(COMPOSITION)).toMatchObject({
    dateTime: 'Saturday, May 15 at 2 PM',
    host: 'RSVP to Dana by May 8',
  });
});

it('gives a save-the-date no reply deadline', () => {
  expect(createSampleText({ ...COMPOSITION, kind: 'saveTheDate' }).host).toBe('RSVP to Dana');
});

it('separates compositions that have the same layout and stock', () => {
  const similar = { ...COMPOSITION, id: 'similar' };
  const different: Composition = {
    ...COMPOSITION,
    id: 'different',
    layout: 'rays',
    colorways: COMPOSITION.colorways.slice(1),
  };
  expect(mixCompositions([[COMPOSITION], [similar], [different]]).map(({ id }) => id)).toEqual([
    'cake',
    'different',
    'similar',
  ]);
});
