import { CARDS } from '@/artwork/drawings/occasions/cards';
import { mirrorBall } from '@/artwork/drawings/subjects/discoBall';
import {
  rollerSkate,
  stageMicrophone,
  starSunglasses,
} from '@/artwork/drawings/subjects/discoFashion';
import { mixtapeCassette, retroBoombox, vinylRecord } from '@/artwork/drawings/subjects/discoMusic';
import { DISCO_COLORWAYS, DISCO_THEME } from '@/artwork/drawings/themes/disco';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, butter, lilac, mint, violet } = DISCO_COLORWAYS;

export const DESIGNS = createLayeredDesigns(DISCO_THEME, [
  {
    id: 'born-to-boogie',
    title: 'Born to Boogie',
    altText: 'A painted mirror ball in an arched window',
    occasion: CARDS.adultBirthday,
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [blush, butter],
    wording: { greeting: 'Stay Groovy', footer: 'Happy birthday, superstar' },
  },
  {
    id: 'skate-day-wishes',
    title: 'Skate Day Wishes',
    altText: 'A painted roller skate inside a border of roller skates and mirror balls',
    occasion: CARDS.childBirthday,
    isPremium: true,
    subjects: { primarySubject: rollerSkate, focalSubjects: [rollerSkate, mirrorBall] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [violet, mint],
    wording: { greeting: 'Happy Birthday!', footer: 'Have a wheelie great day' },
  },
  {
    id: 'turn-it-up',
    title: 'Turn It Up',
    altText:
      'A painted mirror ball bursting from an envelope with star sunglasses, microphones and roller skates',
    occasion: CARDS.congratulations,
    subjects: {
      focalSubjects: [
        starSunglasses,
        stageMicrophone,
        rollerSkate,
        retroBoombox,
        vinylRecord,
        mixtapeCassette,
      ],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [butter, lilac],
    wording: { greeting: 'Turn It Up!', footer: 'This calls for a dance party' },
  },
]);
