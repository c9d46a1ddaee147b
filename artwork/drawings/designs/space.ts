import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SPACE_THEME } from '@/artwork/drawings/themes/space';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SPACE_THEME, [
  {
    id: 'far-out',
    title: 'Far Out',
    altText: 'Painted rockets, planets and comets in a night sky',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['galaxy', 'pattern'],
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
    occasion: INVITATIONS.firstBirthday,
    tags: ['sun', 'sunshine', 'first birthday', 'mobile'],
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
  {
    id: 'mission-control',
    title: 'Mission Control',
    altText: 'A round porthole among painted rockets, planets and comets',
    occasion: INVITATIONS.childBirthday,
    tags: ['galaxy', 'porthole'],
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy }],
    wording: { overline: 'Ready for lift-off', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Ezra is turning 5',
      startsAt: '2027-04-17T14:00',
      location: 'The Science Center',
      host: 'Talia',
    },
  },
]);
