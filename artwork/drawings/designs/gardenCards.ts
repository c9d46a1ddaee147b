import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { anemone, rose } from '@/artwork/drawings/subjects/flowers';
import { pomponDahlia, rosebudSprig } from '@/artwork/drawings/subjects/gardenBlooms';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { GARDEN_THEME } from '@/artwork/drawings/themes/garden';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const LAVENDER_ON_WHITE: Colorway = {
  name: 'White',
  palette: PALETTES.lavender,
  stock: STOCKS.cotton,
};

const ROSEBUDS = {
  focalSubjects: [rose, anemone, pomponDahlia],
  sprigs: [rosebudSprig, eucalyptus, leafSprig],
};

export const DESIGNS = createLayeredDesigns(GARDEN_THEME, [
  {
    id: 'a-garden-of-memories',
    title: 'A Garden of Memories',
    altText:
      'An oval crest of a hand-tied bouquet, framed by watercolor roses, dahlias and rosebuds',
    occasion: CARDS.sympathy,
    isPremium: true,
    tags: ['dahlia', 'crest'],
    subjects: ROSEBUDS,
    layout: 'ovalCrest',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [LAVENDER_ON_WHITE],
    wording: { greeting: 'Always in Our Hearts', footer: 'May loving memories comfort you' },
  },
]);
