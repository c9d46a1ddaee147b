import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { mixtapeCassette, vinylRecord } from '@/artwork/drawings/subjects/discoMusic';
import {
  DISCO_COLORWAYS,
  DISCO_MIRROR_BALL_SUBJECTS,
  DISCO_RISOGRAPH_SUBJECTS,
  DISCO_THEME,
} from '@/artwork/drawings/themes/disco';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, cream, lilac, mint, navy, sky, violet } = DISCO_COLORWAYS;

export const DESIGNS = createLayeredDesigns(DISCO_THEME, [
  {
    id: 'first-dance-glitter',
    title: 'First Dance Glitter',
    altText: 'Gold foil mirror balls falling like confetti',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: DISCO_MIRROR_BALL_SUBJECTS,
    layout: 'confetti',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [violet],
  },
  {
    id: 'save-us-a-dance',
    title: 'Save Us a Dance',
    altText: 'A round photo among painted mirror balls',
    occasion: SAVE_THE_DATES.wedding,
    subjects: DISCO_MIRROR_BALL_SUBJECTS,
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [blush, navy],
  },
  {
    id: 'for-the-record',
    title: 'For the Record',
    altText: 'A diamond wallpaper of risograph records and cassettes',
    occasion: SAVE_THE_DATES.adultBirthday,
    isPremium: true,
    subjects: { ...DISCO_RISOGRAPH_SUBJECTS, focalSubjects: [vinylRecord, mixtapeCassette] },
    layout: 'wallpaper',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [cream, sky],
  },
  {
    id: 'dance-floor-pass',
    title: 'Dance Floor Pass',
    altText: 'An admission ticket that shows a painted mirror ball',
    occasion: SAVE_THE_DATES.teenBirthday,
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [lilac, blush, mint],
  },
]);
