import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { sweetheartRose } from '@/artwork/drawings/subjects/heartRoses';
import {
  HEARTS_COLORWAYS,
  HEARTS_ROSE_SUBJECTS,
  HEARTS_THEME,
} from '@/artwork/drawings/themes/hearts';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, cream, forest, navy, plum, white } = HEARTS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(HEARTS_THEME, [
  {
    id: 'two-lovebirds',
    title: 'Two Lovebirds',
    altText: 'A painted pair of lovebirds in an oval crest between leafy branches',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: HEARTS_ROSE_SUBJECTS,
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [cream, blush, forest],
  },
  {
    id: 'sweetheart-cameo',
    title: 'Sweetheart Cameo',
    altText: 'An oval photo framed by painted roses, lace-edged hearts and heart-tipped sprigs',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: HEARTS_ROSE_SUBJECTS,
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [white, plum],
  },
  {
    id: 'red-rose-promise',
    title: 'Red Rose Promise',
    altText: 'A hexagonal frame with sprays of painted roses, heart-tipped sprigs and rosebuds',
    occasion: SAVE_THE_DATES.wedding,
    subjects: { ...HEARTS_ROSE_SUBJECTS, focalSubjects: [sweetheartRose] },
    layout: 'hexagonSprays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [blush, navy],
  },
]);
