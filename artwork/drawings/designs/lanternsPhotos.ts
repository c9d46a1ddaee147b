import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { HOLIDAY_PALETTES } from '@/artwork/drawings/palettes/holidays';
import { STOCKS } from '@/artwork/drawings/stocks';
import { luckyPeony, plumBough } from '@/artwork/drawings/subjects/lanternBlossoms';
import { luckyMandarins } from '@/artwork/drawings/subjects/lanternFeast';
import { paperLantern } from '@/artwork/drawings/subjects/lanterns';
import { LANTERNS_THEME } from '@/artwork/drawings/themes/lanterns';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = HOLIDAY_PALETTES.springFestival;
const CRIMSON = { name: 'Crimson', palette: PALETTE, stock: STOCKS.crimson };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(LANTERNS_THEME, [
  {
    id: 'lucky-little-faces',
    title: 'Lucky Little Faces',
    altText: 'A taped picture on a pattern of lanterns, fans and mandarins',
    occasion: INVITATIONS.lunarNewYear,
    tags: ['family'],
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [TEAL, PLUM],
    wording: { overline: 'Wear something red' },
    sample: { title: 'New Year at the Chens’', host: 'Amy' },
  },
  {
    id: 'peony-moon-gate',
    title: 'Peony Moon Gate',
    altText: 'A round picture in a painted wreath of plum blossoms and peonies',
    occasion: INVITATIONS.lunarNewYear,
    isPremium: true,
    tags: ['wreath', 'family'],
    subjects: {
      primarySubject: paperLantern,
      focalSubjects: [luckyPeony, luckyMandarins, luckyPeony],
      sprigs: [plumBough],
    },
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CRIMSON, NAVY],
    wording: { overline: 'Together for the new year' },
    sample: { title: 'Our Family Reunion', host: 'Yan' },
  },
]);
