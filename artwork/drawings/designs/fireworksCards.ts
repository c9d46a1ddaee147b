import { CARDS } from '@/artwork/drawings/occasions/cards';
import { peonyFirework, starFirework, willowFirework } from '@/artwork/drawings/subjects/fireworks';
import { stripedSkyrocket } from '@/artwork/drawings/subjects/fireworksFavors';
import { fireworkSkyline } from '@/artwork/drawings/subjects/fireworksMidnight';
import {
  FIREWORKS_BURST_SUBJECTS,
  FIREWORKS_COLORWAYS,
  FIREWORKS_FOIL_SUBJECTS,
  FIREWORKS_THEME,
} from '@/artwork/drawings/themes/fireworks';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, cream, navy } = FIREWORKS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(FIREWORKS_THEME, [
  {
    id: 'postmarked-midnight',
    title: 'Postmarked Midnight',
    altText:
      'Postage stamps that show a painted city skyline under fireworks and champagne bottles, clinking flutes and fireworks',
    occasion: CARDS.newYear,
    subjects: { primarySubject: fireworkSkyline },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [navy, cream],
    wording: { greeting: 'Happy New Year', footer: 'Sending sparkle your way' },
  },
  {
    id: 'cheers-to-the-year',
    title: 'Cheers to the Year',
    altText: 'A gold foil pair of champagne flutes in an arched window',
    occasion: CARDS.newYear,
    isPremium: true,
    isFeatured: true,
    subjects: FIREWORKS_FOIL_SUBJECTS,
    layout: 'archPoster',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [navy],
    wording: { greeting: 'Cheers', footer: 'to a golden new year' },
  },
  {
    id: 'bright-new-year',
    title: 'Bright New Year',
    altText:
      'A painted clock about to strike twelve among color blocks with champagne bottles, clinking flutes and fireworks',
    occasion: CARDS.newYear,
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [blush],
    wording: { greeting: 'Hello, New Year', footer: 'May it be your brightest yet' },
  },
  {
    id: 'cue-the-fireworks',
    title: 'Cue the Fireworks',
    altText: 'An arched label on a pattern of painted fireworks and skyrockets',
    occasion: CARDS.congratulations,
    isPremium: true,
    subjects: {
      ...FIREWORKS_BURST_SUBJECTS,
      focalSubjects: [peonyFirework, stripedSkyrocket, starFirework, willowFirework],
    },
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [navy],
    wording: { greeting: 'You Did It!', footer: 'Cue the fireworks' },
  },
]);
