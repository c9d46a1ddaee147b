import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  cherryLeafSprig,
  sakuraBranch,
  sakuraBudTwig,
  sakuraCluster,
  saucerMagnolia,
} from '@/artwork/drawings/subjects/cherryBlossom';
import { blossomFan } from '@/artwork/drawings/subjects/cranesAndFans';
import { CHERRY_BLOSSOM_THEME } from '@/artwork/drawings/themes/cherryBlossom';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.blush };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.navy };
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.cotton,
};

const MAGNOLIAS = {
  focalSubjects: [saucerMagnolia, sakuraCluster],
  sprigs: [sakuraBranch, cherryLeafSprig, sakuraBudTwig],
};
const FANS = { focalSubjects: [blossomFan, sakuraCluster] };

export const DESIGNS = createLayeredDesigns(CHERRY_BLOSSOM_THEME, [
  {
    id: 'magnolias-for-mom',
    title: 'Magnolias for Mom',
    altText: 'An open envelope overflowing with painted magnolias and cherry blossoms',
    occasion: CARDS.mothersDay,
    isPremium: true,
    tags: ['envelope'],
    subjects: { ...MAGNOLIAS, primarySubject: saucerMagnolia },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [
      { ...NAVY, bandStock: STOCKS.blush },
      { ...BLUSH, bandStock: STOCKS.teal },
    ],
    wording: { greeting: 'Happy Mother’s Day', footer: 'You make everything bloom' },
  },
  {
    id: 'fan-mail',
    title: 'Fan Mail',
    altText: 'Painted folding fans and cherry blossoms above and below a slanted band',
    occasion: CARDS.thankYou,
    tags: ['fan'],
    subjects: FANS,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [NAVY],
    wording: { greeting: 'I’m Your Biggest Fan', footer: 'Thank you for everything' },
  },
  {
    id: 'falling-petals',
    title: 'Falling Petals',
    altText: 'Watercolor cherry blossom branches climbing both sides',
    occasion: CARDS.sympathy,
    layout: 'twinVines',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE],
    wording: { greeting: 'With Sympathy', footer: 'A life beautifully lived' },
  },
]);
