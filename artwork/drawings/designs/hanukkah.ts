import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { HANUKKAH_THEME } from '@/artwork/drawings/themes/hanukkah';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(HANUKKAH_THEME, [
  {
    id: 'eight-nights',
    title: 'Eight Nights',
    altText: 'A lit cut-paper menorah between a dreidel and a present',
    occasion: INVITATIONS.hanukkah,
    tags: ['candles', 'latkes'],
    layout: 'stage',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [{ name: 'Navy', palette: PALETTES.sapphire, stock: STOCKS.navy }],
    wording: { overline: 'Latkes and light', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Hanukkah Party',
      startsAt: '2027-12-26T17:00',
      location: '36 Cedar Terrace',
      host: 'Miriam',
    },
  },
]);
