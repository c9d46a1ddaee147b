import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { HALLOWEEN_THEME } from '@/artwork/drawings/themes/halloween';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(HALLOWEEN_THEME, [
  {
    id: 'little-boo',
    title: 'Little Boo',
    altText: 'Friendly painted ghosts, bats and jack-o’-lanterns',
    occasion: INVITATIONS.halloween,
    tags: ['ghost', 'bat', 'pumpkin', 'trick or treat'],
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [{ name: 'Night', palette: PALETTES.midnight, stock: STOCKS.aubergine }],
    wording: { overline: 'Costumes, please', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Halloween Bash',
      startsAt: '2027-10-30T17:00',
      location: '13 Raven Road',
      host: 'Morgan',
    },
  },
]);
