import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { confetti, star } from '@/artwork/drawings/subjects/party';
import {
  beachBall,
  duckling,
  fish,
  sailboat,
  starfish,
  whale,
} from '@/artwork/drawings/subjects/seaside';
import { SEASIDE_THEME } from '@/artwork/drawings/themes/seaside';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SEASIDE_THEME, [
  {
    id: 'ships-ahoy',
    title: 'Ships Ahoy',
    altText: 'A cut-paper sailboat and a whale on waves full of fish',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['sailboat', 'nautical', 'whale', 'beach', 'kids'],
    layout: 'seascape',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Cream', palette: PALETTES.marine, stock: STOCKS.cream }],
    wording: { overline: 'Ahoy, mateys', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Finn’s Fourth Birthday',
      startsAt: '2027-08-07T11:00',
      location: 'Pelican Point Beach',
      host: 'Erin',
    },
  },
  {
    id: 'splish-splash',
    title: 'Splish Splash',
    altText: 'A rubber duck in a party hat afloat beside a beach ball',
    occasion: INVITATIONS.childBirthday,
    tags: ['pool party', 'swim', 'duck', 'kids'],
    subjects: {
      primarySubject: duckling,
      fillers: [confetti, star],
      groundSubjects: [duckling, beachBall],
    },
    layout: 'seascape',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Pink', palette: PALETTES.marine, stock: STOCKS.blush, bandStock: STOCKS.teal },
    ],
    wording: { overline: 'Make a splash', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Sana’s Pool Party',
      startsAt: '2027-07-25T13:00',
      location: 'Westside Swim Club',
      host: 'Farah',
    },
  },
  {
    id: 'little-sailor',
    title: 'Little Sailor',
    altText: 'Watercolor whales, sailboats and starfish',
    occasion: INVITATIONS.babyShower,
    tags: ['whale', 'nautical', 'boy', 'baby'],
    subjects: { focalSubjects: [whale, sailboat, fish], fillers: [starfish, star] },
    layout: 'halfPattern',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Cotton', palette: PALETTES.marine, stock: STOCKS.cotton, bandStock: STOCKS.navy },
    ],
    wording: { overline: 'A new crew member', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Baby Okafor',
      startsAt: '2027-07-11T14:00',
      location: 'The Boathouse',
      host: 'Ngozi',
    },
  },
]);
