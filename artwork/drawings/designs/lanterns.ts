import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { LANTERNS_THEME } from '@/artwork/drawings/themes/lanterns';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';

export const LANTERNS_COMPOSITIONS: Composition[] = [
  {
    id: 'lucky-lanterns',
    title: 'Lucky Lanterns',
    altText: 'Painted red lanterns and plum blossoms hanging from threads',
    category: 'holiday',
    tags: ['spring festival', 'mid-autumn', 'dinner'],
    theme: LANTERNS_THEME,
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
];
