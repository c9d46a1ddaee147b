import { CARDS } from '@/artwork/drawings/occasions/cards';
import {
  goldenPineapple,
  monsteraFrond,
  pinkHibiscus,
  scarletHibiscus,
} from '@/artwork/drawings/subjects/tropicalPlants';
import { coconutCooler } from '@/artwork/drawings/subjects/tropicalShore';
import {
  FLAMINGO_PATTERN_SUBJECTS,
  TROPICAL_COLORWAYS,
  TROPICAL_THEME,
} from '@/artwork/drawings/themes/tropical';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(TROPICAL_THEME, [
  {
    id: 'flamazing-birthday',
    title: 'Flamazing Birthday',
    altText: 'A painted flamingo at the corner of a scalloped frame with tropical flowers',
    occasion: CARDS.adultBirthday,
    tags: ['flamingo'],
    subjects: {
      focalSubjects: [monsteraFrond, scarletHibiscus, pinkHibiscus, goldenPineapple, coconutCooler],
    },
    layout: 'scallopFrame',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [TROPICAL_COLORWAYS.blush],
    wording: { greeting: 'Stay Flamazing', footer: 'Happy birthday to you' },
  },
  {
    id: 'birthday-on-island-time',
    title: 'Birthday on Island Time',
    altText: 'Painted flamingos and pineapples around a white oval',
    occasion: CARDS.adultBirthday,
    isPremium: true,
    tags: ['flamingo'],
    subjects: FLAMINGO_PATTERN_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [TROPICAL_COLORWAYS.butter],
    wording: { greeting: 'Happy Birthday', footer: 'You’re on island time today' },
  },
  {
    id: 'wear-the-crown',
    title: 'Wear the Crown',
    altText: 'A painted pineapple and hibiscus bursting out of an envelope',
    occasion: CARDS.congratulations,
    isPremium: true,
    isFeatured: true,
    tags: ['pineapple'],
    subjects: { primarySubject: goldenPineapple },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [TROPICAL_COLORWAYS.blush, TROPICAL_COLORWAYS.navy],
    wording: { greeting: 'Stand Tall', footer: 'and wear that crown. Congratulations!' },
  },
  {
    id: 'hip-hip-hibiscus',
    title: 'Hip, Hip, Hibiscus',
    altText: 'A painted bed of hibiscus, palm leaves and bird-of-paradise flowers',
    occasion: CARDS.congratulations,
    tags: ['hibiscus'],
    layout: 'bottomBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [TROPICAL_COLORWAYS.aubergine, TROPICAL_COLORWAYS.butter],
    wording: { greeting: 'Hip, Hip, Hooray', footer: 'Warmest congratulations' },
  },
]);
