import { CARDS } from '@/artwork/drawings/occasions/cards';
import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { bee, butterfly, daisy } from '@/artwork/drawings/subjects/meadow';
import {
  briarRose,
  dandelionSprig,
  harebellSprig,
  meadowConeflower,
} from '@/artwork/drawings/subjects/meadowFlowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import {
  HEDGEROW_SUBJECTS,
  MEADOW_COLORWAYS,
  MEADOW_THEME,
} from '@/artwork/drawings/themes/meadow';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(MEADOW_THEME, [
  {
    id: 'bee-well-soon',
    title: 'Bee Well Soon',
    altText: 'Painted flowers, a butterfly and a bee bursting out of an envelope',
    occasion: CARDS.getWell,
    isFeatured: true,
    tags: ['bee'],
    subjects: {
      ...HEDGEROW_SUBJECTS,
      primarySubject: butterfly,
      focalSubjects: [bee, daisy, briarRose, meadowConeflower, daisy, briarRose],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [MEADOW_COLORWAYS.butterAndTeal, MEADOW_COLORWAYS.sky],
    wording: { greeting: 'Bee Well Soon', footer: 'The hive misses you' },
  },
  {
    id: 'dandelion-wishes',
    title: 'Dandelion Wishes',
    altText: 'A painted bed of dandelion seed heads, bluebells and daisies',
    occasion: CARDS.sympathy,
    tags: ['dandelion'],
    subjects: {
      focalSubjects: [daisy, daisy],
      fillers: [floret, blossom],
      sprigs: [dandelionSprig, harebellSprig, leafSprig],
    },
    layout: 'bottomBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [MEADOW_COLORWAYS.slate, MEADOW_COLORWAYS.navy],
    wording: { greeting: 'With Sympathy', footer: 'Love stays, wherever the wind goes' },
  },
  {
    id: 'wren-song-thanks',
    title: 'Wren Song Thanks',
    altText: 'A painted wren on a flowering twig in an arched window',
    occasion: CARDS.thankYou,
    isPremium: true,
    isFeatured: true,
    tags: ['bird', 'wren'],
    subjects: HEDGEROW_SUBJECTS,
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [MEADOW_COLORWAYS.forest],
    wording: { greeting: 'Thank You', footer: 'You make my heart sing' },
  },
  {
    id: 'hedgerow-thanks',
    title: 'Hedgerow Thanks',
    altText: 'Two vines of watercolor wild roses and daisies',
    occasion: CARDS.thankYou,
    isPremium: true,
    subjects: HEDGEROW_SUBJECTS,
    layout: 'twinVines',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [MEADOW_COLORWAYS.cotton],
    wording: { greeting: 'Many Thanks', footer: 'for all that you do' },
  },
]);
