import { CARDS } from '@/artwork/drawings/occasions/cards';
import { heart } from '@/artwork/drawings/subjects/nursery';
import { bowTieTeddy } from '@/artwork/drawings/subjects/nurseryTeddy';
import {
  milkBottle,
  pictureBlocks,
  ribbonRattle,
  stackingRings,
} from '@/artwork/drawings/subjects/nurseryToys';
import {
  NURSERY_COLORWAYS,
  NURSERY_EMBROIDERY_SUBJECTS,
  NURSERY_THEME,
} from '@/artwork/drawings/themes/nursery';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(NURSERY_THEME, [
  {
    id: 'bundle-in-the-mail',
    title: 'Bundle in the Mail',
    altText: 'A painted teddy bear and toys bursting out of an envelope',
    occasion: CARDS.newBaby,
    isPremium: true,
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
    colorways: [NURSERY_COLORWAYS.duskSky, NURSERY_COLORWAYS.blush, NURSERY_COLORWAYS.butter],
    wording: { greeting: 'Welcome Home', footer: 'Wishing you sweet dreams and slow strolls' },
  },
  {
    id: 'a-heart-full-of-toys',
    title: 'A Heart Full of Toys',
    altText: 'A heart filled with a painted teddy bear, rattles and blocks',
    occasion: CARDS.thankYou,
    subjects: {
      primarySubject: bowTieTeddy,
      focalSubjects: [ribbonRattle, pictureBlocks, milkBottle, stackingRings],
    },
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [NURSERY_COLORWAYS.mint, NURSERY_COLORWAYS.duskNavy],
    wording: { greeting: 'Thanks Beary Much', footer: 'from our growing family' },
  },
  {
    id: 'stitched-teddy-thanks',
    title: 'Stitched Teddy Thanks',
    altText: 'Embroidered teddy bears and rattles above a scalloped band',
    occasion: CARDS.thankYou,
    isPremium: true,
    subjects: NURSERY_EMBROIDERY_SUBJECTS,
    layout: 'halfPattern',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [NURSERY_COLORWAYS.linenAndSlate, NURSERY_COLORWAYS.denim],
    wording: { greeting: 'Tiny Thanks', footer: 'for spoiling our little one' },
  },
]);
