import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.cotton,
};

export const DESIGNS = createLayeredDesigns(PEONIES_THEME, [
  {
    id: 'softly-remembered',
    title: 'Softly Remembered',
    altText: 'Watercolor peonies and ranunculus on tall stems',
    occasion: CARDS.sympathy,
    layout: 'tallMeadow',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE],
    wording: { greeting: 'Thinking of You', footer: 'with love in this tender time' },
  },
]);
