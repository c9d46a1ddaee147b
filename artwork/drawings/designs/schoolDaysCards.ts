import { CARDS } from '@/artwork/drawings/occasions/cards';
import { appleOnBooks } from '@/artwork/drawings/subjects/schoolCenterpieces';
import { crossedPencils, pencilCup, teachersApple } from '@/artwork/drawings/subjects/schoolDays';
import {
  largeGlobe,
  schoolBackpack,
  slateChalkboard,
} from '@/artwork/drawings/subjects/schoolEquipment';
import { SCHOOL_DAYS_COLORWAYS, SCHOOL_DAYS_THEME } from '@/artwork/drawings/themes/schoolDays';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SCHOOL_DAYS_THEME, [
  {
    id: 'an-apple-for-teacher',
    title: 'An Apple for Teacher',
    altText: 'A painted apple and pencils on books, framed in gingham',
    occasion: CARDS.teacher,
    isFeatured: true,
    subjects: { primarySubject: appleOnBooks },
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SCHOOL_DAYS_COLORWAYS.mint, SCHOOL_DAYS_COLORWAYS.sky],
    wording: { greeting: 'Thank You, Teacher', footer: 'You’re good to the core' },
  },
  {
    id: 'worlds-best-teacher',
    title: 'World’s Best Teacher',
    altText: 'A painted globe between an apple and pencils on a sunburst',
    occasion: CARDS.teacher,
    isPremium: true,
    tags: ['globe'],
    subjects: { primarySubject: largeGlobe, groundSubjects: [teachersApple, pencilCup] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SCHOOL_DAYS_COLORWAYS.butterAndNavy, SCHOOL_DAYS_COLORWAYS.blushAndTeal],
    wording: { greeting: 'World’s Best Teacher', footer: 'You opened up my world' },
  },
  {
    id: 'learned-by-heart',
    title: 'Learned by Heart',
    altText: 'A heart filled with a painted schoolhouse and school supplies',
    occasion: CARDS.teacher,
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [SCHOOL_DAYS_COLORWAYS.forest],
    wording: { greeting: 'Teacher, You Rule', footer: 'Thanks for a wonderful year' },
  },
  {
    id: 'a-note-for-teacher',
    title: 'A Note for Teacher',
    altText: 'Painted pencils, apples and a globe bursting out of an envelope',
    occasion: CARDS.teacher,
    isPremium: true,
    subjects: {
      primarySubject: largeGlobe,
      focalSubjects: [
        crossedPencils,
        crossedPencils,
        schoolBackpack,
        slateChalkboard,
        teachersApple,
        teachersApple,
      ],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SCHOOL_DAYS_COLORWAYS.skyAndCoral],
    wording: { greeting: 'A+ Teacher', footer: 'You make school the best' },
  },
]);
