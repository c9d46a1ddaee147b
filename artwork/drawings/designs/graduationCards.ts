import { CARDS } from '@/artwork/drawings/occasions/cards';
import { diploma, mortarboard, rosette } from '@/artwork/drawings/subjects/graduation';
import { scholarOwl } from '@/artwork/drawings/subjects/graduationCampus';
import { sealedCertificate } from '@/artwork/drawings/subjects/graduationRegalia';
import {
  BAY_LAUREL_SUBJECTS,
  CAMPUS_SUBJECTS,
  GRADUATION_COLORWAYS,
  GRADUATION_THEME,
} from '@/artwork/drawings/themes/graduation';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(GRADUATION_THEME, [
  {
    id: 'wise-beyond-words',
    title: 'Wise Beyond Words',
    altText: 'A painted owl in a cap framed in gingham',
    occasion: CARDS.congratulations,
    tags: ['owl'],
    subjects: { primarySubject: scholarOwl },
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [GRADUATION_COLORWAYS.sky, GRADUATION_COLORWAYS.crimson],
    wording: { greeting: 'Owl Done!', footer: 'Congratulations, wise one' },
  },
  {
    id: 'well-earned-laurels',
    title: 'Well-Earned Laurels',
    altText: 'A painted wreath of laurel with caps, diplomas and rosettes',
    occasion: CARDS.congratulations,
    isPremium: true,
    tags: ['laurel'],
    subjects: BAY_LAUREL_SUBJECTS,
    layout: 'wreath',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [GRADUATION_COLORWAYS.scholarNavy, GRADUATION_COLORWAYS.cream],
    wording: { greeting: 'Well Earned', footer: 'Congratulations, graduate' },
  },
  {
    id: 'diploma-enclosed',
    title: 'Diploma Enclosed',
    altText: 'A painted cap, diplomas and laurel bursting out of an envelope',
    occasion: CARDS.congratulations,
    isPremium: true,
    subjects: {
      ...BAY_LAUREL_SUBJECTS,
      focalSubjects: [rosette, rosette, diploma, sealedCertificate, mortarboard, diploma],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [GRADUATION_COLORWAYS.scholarButter, GRADUATION_COLORWAYS.skyAndNavy],
    wording: { greeting: 'You Did It!', footer: 'We could not be prouder' },
  },
  {
    id: 'caps-in-the-air',
    title: 'Caps in the Air',
    altText: 'Painted caps, gowns and diplomas above and below a slanted band',
    occasion: CARDS.congratulations,
    subjects: CAMPUS_SUBJECTS,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GRADUATION_COLORWAYS.scholarNavy, GRADUATION_COLORWAYS.butter],
    wording: { greeting: 'Congrats, Grad!', footer: 'The best is yet to come' },
  },
]);
