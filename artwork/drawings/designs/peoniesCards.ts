import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cuppedPeony } from '@/artwork/drawings/subjects/peonies';
import { peonyBudSprig, peonyLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.blush };
const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.cream };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.forest,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.peonyCoral, stock: STOCKS.mint };
const PEONY_CORAL_ON_SKY: Colorway = {
  name: 'Sky',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.sky,
};
const PEONY_PINK_ON_SKY: Colorway = {
  name: 'Sky',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.sky,
};
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.cotton,
};

const PEONY_STEMS = { focalSubjects: [cuppedPeony], sprigs: [peonyLeafSprig, peonyBudSprig] };

export const DESIGNS = createLayeredDesigns(PEONIES_THEME, [
  {
    id: 'peonies-for-mom',
    title: 'Peonies for Mom',
    altText: 'A heart filled with painted peonies and ranunculus',
    occasion: CARDS.mothersDay,
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [BLUSH, FOREST],
    wording: { greeting: 'Happy Mother’s Day', footer: 'With armfuls of love' },
  },
  {
    id: 'ruffled-thanks',
    title: 'Ruffled Thanks',
    altText: 'Watercolor peonies and ranunculus around a white oval',
    occasion: CARDS.thankYou,
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PEONY_CORAL_ON_SKY, WHITE],
    wording: { greeting: 'Many Thanks', footer: 'for being so lovely' },
  },
  {
    id: 'look-at-you-bloom',
    title: 'Look at You Bloom',
    altText: 'Risograph peonies and buds climbing both sides',
    occasion: CARDS.congratulations,
    subjects: PEONY_STEMS,
    layout: 'twinVines',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, PEONY_PINK_ON_SKY],
    wording: { greeting: 'Look at You Bloom', footer: 'So happy for you' },
  },
  {
    id: 'softly-remembered',
    title: 'Softly Remembered',
    altText: 'Watercolor peonies and ranunculus on tall stems',
    occasion: CARDS.sympathy,
    layout: 'tallMeadow',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE, MINT],
    wording: { greeting: 'Thinking of You', footer: 'with love in this tender time' },
  },
]);
