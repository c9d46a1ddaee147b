import { CARDS } from '@/artwork/drawings/occasions/cards';
import {
  butteredCorn,
  mustardHotDog,
  stackedBurger,
} from '@/artwork/drawings/subjects/barbecueFood';
import { condimentBottles } from '@/artwork/drawings/subjects/barbecuePicnic';
import { cookoutStar } from '@/artwork/drawings/subjects/barbecueTrim';
import {
  BARBECUE_COLORWAYS,
  BARBECUE_LINOCUT_SUBJECTS,
  BARBECUE_THEME,
} from '@/artwork/drawings/themes/barbecue';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { cream, forest, kraft, navy, sky } = BARBECUE_COLORWAYS;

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
  {
    id: 'top-dog-dad',
    title: 'Top Dog Dad',
    altText: 'A ring of painted hot dogs, sauce bottles and burgers',
    occasion: CARDS.fathersDay,
    subjects: { focalSubjects: [mustardHotDog, condimentBottles, stackedBurger] },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [sky, cream, forest],
    wording: { greeting: 'Top Dog', footer: 'Frankly, you’re the best dad' },
  },
  {
    id: 'aw-shucks',
    title: 'Aw, Shucks',
    altText: 'An arched label on a pattern of painted corn',
    occasion: CARDS.thankYou,
    subjects: { focalSubjects: [butteredCorn], fillers: [cookoutStar] },
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [sky, navy],
    wording: { greeting: 'Aw, Shucks', footer: 'It’s corny, but thank you' },
  },
]);
