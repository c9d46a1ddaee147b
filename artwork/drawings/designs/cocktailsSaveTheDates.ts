import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import {
  cocktailShaker,
  cutGlassTumbler,
  wineAndGlass,
} from '@/artwork/drawings/subjects/cocktailBar';
import { fizzBubbles } from '@/artwork/drawings/subjects/cocktailGarnishes';
import { pinkCoupe } from '@/artwork/drawings/subjects/cocktailGlasses';
import {
  COCKTAILS_COLORWAYS,
  COCKTAILS_STEMWARE_SUBJECTS,
  COCKTAILS_THEME,
} from '@/artwork/drawings/themes/cocktails';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { black, blush, cream, forest, sage, sky, white } = COCKTAILS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(COCKTAILS_THEME, [
  {
    id: 'pour-the-champagne',
    title: 'Pour the Champagne',
    altText: 'A painted champagne tower in an arched window',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: { fillers: [fizzBubbles] },
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [blush, sage],
  },
  {
    id: 'perfect-pairing',
    title: 'Perfect Pairing',
    altText: 'A round photo among painted coupes, spritzes and martinis',
    occasion: SAVE_THE_DATES.wedding,
    subjects: COCKTAILS_STEMWARE_SUBJECTS,
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [white, sky],
  },
  {
    id: 'drinks-to-follow',
    title: 'Drinks to Follow',
    altText: 'An oval label on a pattern of watercolor coupes, spritzes and martinis',
    occasion: SAVE_THE_DATES.wedding,
    subjects: COCKTAILS_STEMWARE_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [blush, white],
  },
  {
    id: 'on-the-rocks',
    title: 'On the Rocks',
    altText: 'Postage stamps that show a painted cocktail coupe and tumblers, shakers and wine',
    occasion: SAVE_THE_DATES.adultBirthday,
    subjects: {
      primarySubject: pinkCoupe,
      groundSubjects: [cutGlassTumbler, cocktailShaker, wineAndGlass],
    },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [cream, forest],
  },
  {
    id: 'cocktail-calendar',
    title: 'Cocktail Calendar',
    altText: 'Painted coupes, spritzes and martinis above and below a slanted band',
    occasion: SAVE_THE_DATES.gathering,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [black, blush],
    sample: { title: 'Summer Cocktails', startsAt: '2027-07-17T18:00' },
  },
]);
