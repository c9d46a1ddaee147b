import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { bundleStork } from '@/artwork/drawings/subjects/skyFlight';
import {
  DAYTIME_SKY_SUBJECTS,
  NIGHT_SKY_SUBJECTS,
  SKY_COLORWAYS,
  SKY_THEME,
} from '@/artwork/drawings/themes/sky';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SKY_THEME, [
  {
    id: 'stork-sighting',
    title: 'Stork Sighting',
    altText: 'A painted stork carrying a baby among stars in a thin frame',
    occasion: SAVE_THE_DATES.babyShower,
    isPremium: true,
    tags: ['stork'],
    subjects: { primarySubject: bundleStork },
    layout: 'medallion',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [SKY_COLORWAYS.dawnTeal, SKY_COLORWAYS.cobalt],
  },
  {
    id: 'blue-skies-ahead',
    title: 'Blue Skies Ahead',
    altText: 'Painted rainbows, suns and kites above and below a slanted band',
    occasion: SAVE_THE_DATES.firstBirthday,
    tags: ['rainbow', 'kite'],
    subjects: DAYTIME_SKY_SUBJECTS,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY_COLORWAYS.cobalt, SKY_COLORWAYS.dawnBlush, SKY_COLORWAYS.dawnTeal],
  },
  {
    id: 'written-in-starlight',
    title: 'Written in Starlight',
    altText: 'Painted moons, stars and clouds drifting down from the top edge',
    occasion: SAVE_THE_DATES.babyShower,
    tags: ['moon', 'twinkle'],
    subjects: NIGHT_SKY_SUBJECTS,
    layout: 'confetti',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY_COLORWAYS.navy, SKY_COLORWAYS.dawnAubergine],
  },
]);
