import { CARDS } from '@/artwork/drawings/occasions/cards';
import { pottedAloe } from '@/artwork/drawings/subjects/succulentPots';
import {
  POTTED_CACTUS_SUBJECTS,
  SUCCULENTS_COLORWAYS,
  SUCCULENTS_THEME,
} from '@/artwork/drawings/themes/succulents';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SUCCULENTS_THEME, [
  {
    id: 'teachers-help-us-root',
    title: 'Teachers Help Us Root',
    altText: 'A painted bowl of cacti and succulents framed in gingham',
    occasion: CARDS.teacher,
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [SUCCULENTS_COLORWAYS.peach, SUCCULENTS_COLORWAYS.mint],
    wording: { greeting: 'Sharpest Teacher', footer: 'Thanks for helping me grow' },
  },
  {
    id: 'aloe-you-very-much',
    title: 'Aloe You Very Much',
    altText: 'Painted succulents and an aloe bursting out of an envelope',
    occasion: CARDS.thankYou,
    isPremium: true,
    tags: ['aloe'],
    subjects: { primarySubject: pottedAloe },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SUCCULENTS_COLORWAYS.blushAndForest],
    wording: { greeting: 'Thank You', footer: 'aloe-t, from the bottom of my pot' },
  },
  {
    id: 'a-prickly-patch',
    title: 'A Prickly Patch',
    altText: 'Painted potted cacti around a white arch',
    occasion: CARDS.getWell,
    subjects: POTTED_CACTUS_SUBJECTS,
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [SUCCULENTS_COLORWAYS.butter, SUCCULENTS_COLORWAYS.plum],
    wording: { greeting: 'Get Well Soon', footer: 'Sorry things are prickly' },
  },
]);
