import { CARDS } from '@/artwork/drawings/occasions/cards';
import { cutGlassTumbler, wineAndGlass } from '@/artwork/drawings/subjects/cocktailBar';
import { fizzBubbles } from '@/artwork/drawings/subjects/cocktailGarnishes';
import { pinkCoupe } from '@/artwork/drawings/subjects/cocktailGlasses';
import {
  COCKTAILS_COLORWAYS,
  COCKTAILS_FOIL_SUBJECTS,
  COCKTAILS_THEME,
} from '@/artwork/drawings/themes/cocktails';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { cream, forest, navy, plum } = COCKTAILS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(COCKTAILS_THEME, [
  {
    id: 'a-fine-vintage',
    title: 'A Fine Vintage',
    altText: 'A ring of painted wine, coupes and tumblers',
    occasion: CARDS.adultBirthday,
    isPremium: true,
    subjects: { focalSubjects: [wineAndGlass, pinkCoupe, cutGlassTumbler] },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [forest, cream],
    wording: { greeting: 'A Fine Vintage', footer: 'Better with every birthday' },
  },
  {
    id: 'raise-a-glass',
    title: 'Raise a Glass',
    altText: 'Gold foil coupes, shakers and martinis falling like confetti',
    occasion: CARDS.congratulations,
    isPremium: true,
    subjects: COCKTAILS_FOIL_SUBJECTS,
    layout: 'confetti',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [forest],
    wording: { greeting: 'Cheers to You', footer: 'This calls for a toast' },
  },
  {
    id: 'bubbling-over',
    title: 'Bubbling Over',
    altText: 'A painted champagne tower on a sunburst',
    occasion: CARDS.congratulations,
    subjects: { groundSubjects: [], fillers: [fizzBubbles] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [navy, plum],
    wording: { greeting: 'Congratulations', footer: 'We’re bubbling over for you' },
  },
]);
