import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SPACE_THEME } from '@/artwork/drawings/themes/space';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';

export const SPACE_COMPOSITIONS: Composition[] = [
  {
    id: 'far-out',
    title: 'Far Out',
    altText: 'Painted rockets, planets and comets in a night sky',
    category: 'birthday',
    tags: ['galaxy', 'pattern'],
    theme: SPACE_THEME,
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy }],
    wording: { overline: 'Calling all astronauts', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Omar is turning 6',
      startsAt: '2027-04-10T14:00',
      location: 'City Planetarium',
      host: 'Samira',
    },
  },
  {
    id: 'little-sunshine',
    title: 'Little Sunshine',
    altText: 'A smiling cut-paper sun hanging among planets and stars',
    category: 'birthday',
    tags: ['sun', 'sunshine', 'first birthday', 'mobile'],
    theme: SPACE_THEME,
    layout: 'pendants',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Sky', palette: PALETTES.carnival, stock: STOCKS.sky, bandStock: STOCKS.navy },
      { name: 'Night', palette: PALETTES.carnival, stock: STOCKS.navy },
    ],
    wording: { overline: 'You are our sunshine', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Theo’s First Birthday',
      startsAt: '2027-06-06T10:30',
      location: '22 Linden Avenue',
      host: 'Grace',
    },
  },
];
