import { CARDS } from '@/artwork/drawings/occasions/cards';
import {
  butteredCorn,
  mustardHotDog,
  stackedBurger,
} from '@/artwork/drawings/subjects/barbecueFood';
import {
  BARBECUE_COLORWAYS,
  BARBECUE_LINOCUT_SUBJECTS,
  BARBECUE_THEME,
} from '@/artwork/drawings/themes/barbecue';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { kraft, navy, sky } = BARBECUE_COLORWAYS;

export const DESIGNS = createLayeredDesigns(BARBECUE_THEME, [
  {
    id: 'king-of-the-grill',
    title: 'King of the Grill',
    altText: 'A block-printed kettle grill in an arched window',
    occasion: CARDS.fathersDay,
    isPremium: true,
    subjects: BARBECUE_LINOCUT_SUBJECTS,
    layout: 'archPoster',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [kraft, navy],
    wording: { greeting: 'King of the Grill', footer: 'Happy Father’s Day' },
  },
  {
    id: 'flipping-great-dad',
    title: 'Flipping Great Dad',
    altText: 'A painted cheeseburger on a pile of corn, hot dogs and burgers',
    occasion: CARDS.fathersDay,
    subjects: {
      primarySubject: stackedBurger,
      focalSubjects: [butteredCorn, mustardHotDog, stackedBurger],
    },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [sky, navy],
    wording: { greeting: 'Flipping Great Dad', footer: 'Happy Father’s Day' },
  },
]);
