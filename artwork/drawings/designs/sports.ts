import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SPORTS_THEME } from '@/artwork/drawings/themes/sports';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';

export const SPORTS_COMPOSITIONS: Composition[] = [
  {
    id: 'all-star',
    title: 'All-Star',
    altText: 'Block-printed soccer balls, basketballs, footballs and trophies',
    category: 'birthday',
    tags: ['soccer', 'basketball', 'football'],
    theme: SPORTS_THEME,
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
    category: 'gathering',
    tags: ['trophy', 'soccer', 'basketball', 'end of season'],
    theme: SPORTS_THEME,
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
];
