import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { VEHICLES_THEME } from '@/artwork/drawings/themes/vehicles';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(VEHICLES_THEME, [
  {
    id: 'beep-beep',
    title: 'Beep Beep',
    altText: 'Cut-paper fire trucks, buses, cars and tractors on three roads',
    occasion: INVITATIONS.childBirthday,
    tags: ['fire truck', 'bus', 'tractor', 'toddler'],
    layout: 'rows',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky }],
    wording: { overline: 'Beep beep, coming through', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Malik is turning three!',
      startsAt: '2027-09-11T10:00',
      location: 'Station Road Playground',
      host: 'Tasha',
    },
  },
]);
