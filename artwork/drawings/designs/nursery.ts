import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { NURSERY_THEME } from '@/artwork/drawings/themes/nursery';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(NURSERY_THEME, [
  {
    id: 'tiny-laundry',
    title: 'Tiny Laundry',
    altText: 'Tiny painted baby clothes pegged on two washing lines',
    occasion: INVITATIONS.babyShower,
    tags: ['clothesline', 'gender neutral', 'sip and see'],
    layout: 'clothesline',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Peach', palette: PALETTES.dawn, stock: STOCKS.cream },
      { name: 'Blue', palette: PALETTES.dusk, stock: STOCKS.sky },
      { name: 'Sage', palette: PALETTES.scholar, stock: STOCKS.mint },
    ],
    wording: { overline: 'Someone tiny is on the way', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Keiko’s Baby Shower',
      startsAt: '2027-04-11T11:00',
      location: '15 Magnolia Court',
      host: 'Aiko',
    },
  },
]);
