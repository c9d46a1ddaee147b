import { CARDS } from '@/artwork/drawings/occasions/cards';
import { sparkle } from '@/artwork/drawings/subjects/party';
import { cloud, rainbow } from '@/artwork/drawings/subjects/sky';
import { glidingSwallow } from '@/artwork/drawings/subjects/skyBreeze';
import { dozingSun, tinyCloud } from '@/artwork/drawings/subjects/skyFaces';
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
    id: 'just-landed',
    title: 'Just Landed',
    altText: 'A painted hot air balloon in a border of suns, clouds and rainbows',
    occasion: CARDS.newBaby,
    isPremium: true,
    tags: ['hot air balloon'],
    subjects: {
      ...DAYTIME_SKY_SUBJECTS,

      focalSubjects: [dozingSun, cloud, rainbow],
    },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY_COLORWAYS.dawnSlate],
    wording: { greeting: 'Just Landed', footer: 'Welcome to the world' },
  },
  {
    id: 'sleep-tight-little-one',
    title: 'Sleep Tight, Little One',
    altText: 'Painted moons, stars and clouds in a diamond trellis',
    occasion: CARDS.newBaby,
    tags: ['moon'],
    subjects: NIGHT_SKY_SUBJECTS,
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [SKY_COLORWAYS.navy],
    wording: { greeting: 'Sweet Dreams', footer: 'to the brightest new star' },
  },
  {
    id: 'sunnier-days-soon',
    title: 'Sunnier Days Soon',
    altText: 'Painted suns, rainbows and bluebirds around a notched label',
    occasion: CARDS.getWell,
    tags: ['rainbow'],
    subjects: DAYTIME_SKY_SUBJECTS,
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [SKY_COLORWAYS.dawnTeal, SKY_COLORWAYS.sky],
    wording: { greeting: 'Feel Better Soon', footer: 'Sunnier days are on the way' },
  },
  {
    id: 'swallows-at-evening',
    title: 'Swallows at Evening',
    altText: 'Watercolor swallows and small clouds above a scalloped band',
    occasion: CARDS.sympathy,
    isPremium: true,
    tags: ['birds'],
    subjects: { focalSubjects: [glidingSwallow], fillers: [tinyCloud, sparkle] },
    layout: 'halfPattern',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY_COLORWAYS.cotton],
    wording: { greeting: 'Thinking of You', footer: 'May gentler skies find you' },
  },
]);
