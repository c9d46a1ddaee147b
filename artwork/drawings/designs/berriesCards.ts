import { CARDS } from '@/artwork/drawings/occasions/cards';
import {
  blueberryCluster,
  leafyBlackberry,
  leafyRaspberry,
} from '@/artwork/drawings/subjects/berries';
import { strawberry } from '@/artwork/drawings/subjects/fruit';
import { daisy } from '@/artwork/drawings/subjects/meadow';
import {
  BERRIES_COLORWAYS,
  BERRIES_THEME,
  MIXED_BERRY_SUBJECTS,
} from '@/artwork/drawings/themes/berries';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(BERRIES_THEME, [
  {
    id: 'berry-grateful',
    title: 'Berry Grateful',
    altText: 'Watercolor berries around a white oval',
    occasion: CARDS.thankYou,
    subjects: MIXED_BERRY_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BERRIES_COLORWAYS.mint, BERRIES_COLORWAYS.blush],
    wording: { greeting: 'Berry Grateful', footer: 'That was so sweet of you' },
  },
  {
    id: 'preserved-with-thanks',
    title: 'Preserved with Thanks',
    altText: 'Postage stamps of a painted berry basket, jam and berries',
    occasion: CARDS.thankYou,
    isPremium: true,
    tags: ['jam'],
    subjects: MIXED_BERRY_SUBJECTS,
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BERRIES_COLORWAYS.cream],
    wording: { greeting: 'You’re My Jam', footer: 'Thank you berry much' },
  },
  {
    id: 'berry-best-mom',
    title: 'Berry Best Mom',
    altText: 'Painted berries and leaves bursting out of an envelope',
    occasion: CARDS.mothersDay,
    isPremium: true,
    isFeatured: true,
    subjects: {
      ...MIXED_BERRY_SUBJECTS,
      primarySubject: strawberry,
      focalSubjects: [
        leafyRaspberry,
        leafyBlackberry,
        blueberryCluster,
        strawberry,
        daisy,
        leafyRaspberry,
      ],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [BERRIES_COLORWAYS.blush, BERRIES_COLORWAYS.creamAndGrass],
    wording: { greeting: 'Berry Best Mom', footer: 'Happy Mother’s Day' },
  },
]);
