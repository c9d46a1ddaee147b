import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SPORTS_THEME } from '@/artwork/drawings/themes/sports';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SPORTS_THEME, [
  {
    id: 'all-star',
    title: 'All-Star',
    altText: 'Block-printed soccer balls, basketballs, footballs and trophies',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'basketball', 'football'],
    layout: 'halfPattern',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream, bandStock: STOCKS.grass },
    ],
    wording: { overline: 'Game on', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Diego turns nine',
      startsAt: '2027-09-25T13:00',
      location: 'Eastside Sports Center',
      host: 'Luis',
    },
  },
  {
    id: 'team-spirit',
    title: 'Team Spirit',
    altText: 'A cut-paper trophy between a soccer ball and a basketball',
    occasion: INVITATIONS.gathering,
    tags: ['trophy', 'soccer', 'basketball', 'end of season'],
    layout: 'rays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.grass },
    ],
    wording: { overline: 'Go, team, go', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Tigers Team Party',
      startsAt: '2027-06-05T12:00',
      location: 'Field 3, Lincoln Park',
      host: 'Coach Kim',
    },
  },
  {
    id: 'most-valuable',
    title: 'Most Valuable',
    altText: 'A player’s picture on stripes, between a soccer ball and a basketball',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'basketball', 'trophy', 'stripes'],
    layout: 'snapshot',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Grass', palette: PALETTES.crayon, stock: STOCKS.grass }],
    wording: { overline: 'Meet our MVP', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Jonah turns eight',
      startsAt: '2027-09-11T13:00',
      location: 'Riverside Fields',
      host: 'Marcus',
    },
  },
]);
