import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  fernFrondSprig,
  lilyOfTheValley,
  madonnaLily,
  speckledLily,
} from '@/artwork/drawings/subjects/lilies';
import { whiteDove } from '@/artwork/drawings/subjects/whiteDove';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.navy };
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sky };

const PINK_LILIES = { focalSubjects: [speckledLily, madonnaLily] };
const WHITE_LILIES = { focalSubjects: [madonnaLily], sprigs: [lilyOfTheValley, fernFrondSprig] };

export const DESIGNS = createLayeredDesigns(LILIES_THEME, [
  {
    id: 'lilies-for-mom',
    title: 'Lilies for Mom',
    altText: 'Painted pink and white lilies on tall stems',
    occasion: CARDS.mothersDay,
    subjects: PINK_LILIES,
    layout: 'tallMeadow',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [NAVY],
    wording: { greeting: 'Happy Mother’s Day', footer: 'With all my love' },
  },
  {
    id: 'dove-of-peace',
    title: 'Dove of Peace',
    altText:
      'An oval crest of a dove with an olive twig, framed by cut-paper lilies, ferns and lily of the valley',
    occasion: CARDS.sympathy,
    tags: ['crest'],
    subjects: { ...WHITE_LILIES, primarySubject: whiteDove },
    layout: 'ovalCrest',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY],
    wording: { greeting: 'Peace Be with You', footer: 'With our heartfelt sympathy' },
  },
  {
    id: 'white-lilies',
    title: 'White Lilies',
    altText: 'Cut-paper lilies, ferns and lily of the valley around a white oval',
    occasion: CARDS.sympathy,
    isPremium: true,
    subjects: WHITE_LILIES,
    layout: 'ovalLabel',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY],
    wording: { greeting: 'So Sorry for Your Loss', footer: 'You are in our hearts' },
  },
]);
