import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { fireworkSkyline } from '@/artwork/drawings/subjects/fireworksMidnight';
import { poppingChampagne, toastingFlutes } from '@/artwork/drawings/subjects/fireworksToasts';
import {
  FIREWORKS_BURST_SUBJECTS,
  FIREWORKS_COLORWAYS,
  FIREWORKS_PAPER_CUT_SUBJECTS,
  FIREWORKS_THEME,
} from '@/artwork/drawings/themes/fireworks';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { black, blush, navy, violet } = FIREWORKS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(FIREWORKS_THEME, [
  {
    id: 'midnight-portrait',
    title: 'Midnight Portrait',
    altText: 'A round photo among painted fireworks',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: { ...FIREWORKS_BURST_SUBJECTS, primarySubject: fireworkSkyline },
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [black, navy],
  },
  {
    id: 'sparks-will-fly',
    title: 'Sparks Will Fly',
    altText: 'An oval label on a pattern of painted fireworks',
    occasion: SAVE_THE_DATES.wedding,
    subjects: FIREWORKS_BURST_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [violet, black],
  },
  {
    id: 'hold-the-bubbly',
    title: 'Hold the Bubbly',
    altText: 'A notched label on a pattern of cut-paper champagne bottles and clinking flutes',
    occasion: SAVE_THE_DATES.gathering,
    subjects: {
      ...FIREWORKS_PAPER_CUT_SUBJECTS,
      focalSubjects: [poppingChampagne, toastingFlutes],
    },
    layout: 'notchedLabel',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [navy, blush],
    sample: { title: 'New Year’s Eve', startsAt: '2027-12-31T21:00' },
  },
]);
