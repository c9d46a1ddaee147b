import { CARDS } from '@/artwork/drawings/occasions/cards';
import { heart } from '@/artwork/drawings/subjects/nursery';
import { bowTieTeddy } from '@/artwork/drawings/subjects/nurseryTeddy';
import {
  milkBottle,
  pictureBlocks,
  ribbonRattle,
  stackingRings,
} from '@/artwork/drawings/subjects/nurseryToys';
import { NURSERY_COLORWAYS, NURSERY_THEME } from '@/artwork/drawings/themes/nursery';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(NURSERY_THEME, [
  {
    id: 'bundle-in-the-mail',
    title: 'Bundle in the Mail',
    altText: 'A painted teddy bear and toys bursting out of an envelope',
    occasion: CARDS.newBaby,
    isPremium: true,
    isFeatured: true,
    subjects: {
      primarySubject: bowTieTeddy,
      focalSubjects: [ribbonRattle, milkBottle, pictureBlocks, stackingRings, heart, heart],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [NURSERY_COLORWAYS.blush, NURSERY_COLORWAYS.duskSky],
    wording: { greeting: 'Hello, Baby!', footer: 'Sending a bundle of love' },
  },
  {
    id: 'first-stroll',
    title: 'First Stroll',
    altText: 'A painted baby carriage in a starry arched window',
    occasion: CARDS.newBaby,
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [NURSERY_COLORWAYS.duskSky, NURSERY_COLORWAYS.blush],
    wording: { greeting: 'Welcome Home', footer: 'Wishing you sweet dreams and slow strolls' },
  },
]);
