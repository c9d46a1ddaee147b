import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PIZZA_THEME } from '@/artwork/drawings/themes/pizza';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(PIZZA_THEME, [
  {
    id: 'pizza-party',
    title: 'Pizza Party',
    altText: 'Block-printed pepperoni pizza slices and tomatoes',
    occasion: INVITATIONS.childBirthday,
    tags: ['kids', 'teen', 'sleepover'],
    layout: 'ovalLabel',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ name: 'Green', palette: PALETTES.crayon, stock: STOCKS.grass }],
    wording: { overline: 'Grab a slice', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Luca is eleven!',
      startsAt: '2027-02-05T17:30',
      location: 'Nonna’s Pizzeria',
      host: 'Gina',
    },
  },
]);
