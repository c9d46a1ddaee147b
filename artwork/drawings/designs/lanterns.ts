import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { LANTERNS_THEME } from '@/artwork/drawings/themes/lanterns';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(LANTERNS_THEME, [
  {
    id: 'lucky-lanterns',
    title: 'Lucky Lanterns',
    altText: 'Painted red lanterns and plum blossoms hanging from threads',
    occasion: INVITATIONS.lunarNewYear,
    tags: ['spring festival', 'mid-autumn', 'dinner'],
    layout: 'pendants',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Cream', palette: PALETTES.vermilion, stock: STOCKS.cream }],
    wording: { overline: 'Luck and good fortune', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Lunar New Year Dinner',
      startsAt: '2027-02-06T18:00',
      location: '88 Camellia Street',
      host: 'Mei',
    },
  },
]);
