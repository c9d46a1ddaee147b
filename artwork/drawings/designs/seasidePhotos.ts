import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SEASIDE_THEME, SEASIDE_WATERCOLOR_SUBJECTS } from '@/artwork/drawings/themes/seaside';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.marine, stock: STOCKS.butter };
const BUTTER_AND_TEAL: Colorway = {
  name: 'Butter',
  palette: PALETTES.marine,
  stock: STOCKS.butter,
  bandStock: STOCKS.teal,
};
const COTTON_AND_NAVY: Colorway = {
  name: 'Cotton',
  palette: PALETTES.marine,
  stock: STOCKS.cotton,
  bandStock: STOCKS.navy,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.marine, stock: STOCKS.navy };

export const DESIGNS = createLayeredDesigns(SEASIDE_THEME, [
  {
    id: 'sandy-toes-snapshot',
    title: 'Sandy Toes Snapshot',
    altText: 'A taped instant picture on a pattern of painted crabs, sailboats and beach balls',
    occasion: INVITATIONS.childBirthday,
    tags: ['sandcastle', 'crab'],
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BUTTER, NAVY],
    wording: { overline: 'Sun, sand and cake' },
  },
  {
    id: 'through-the-porthole',
    title: 'Through the Porthole',
    altText: 'A round picture among watercolor whales, crabs, fish and sailboats',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['whale', 'porthole'],
    subjects: SEASIDE_WATERCOLOR_SUBJECTS,
    layout: 'patternPhoto',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [COTTON_AND_NAVY, BUTTER_AND_TEAL],
    wording: { overline: 'Our first mate' },
  },
]);
