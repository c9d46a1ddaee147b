import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { HALLOWEEN_THEME } from '@/artwork/drawings/themes/halloween';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.midnight;
const CHARCOAL = { name: 'Charcoal', palette: PALETTE, stock: STOCKS.charcoal };
const GRASS_AUBERGINE = {
  name: 'Grass',
  palette: PALETTE,
  stock: STOCKS.grass,
  bandStock: STOCKS.aubergine,
};
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const PEACH = { name: 'Peach', palette: PALETTE, stock: STOCKS.peach };

export const DESIGNS = createLayeredDesigns(HALLOWEEN_THEME, [
  {
    id: 'costume-close-up',
    title: 'Costume Close-Up',
    altText: 'A picture on stripes between a painted black cat and a jack-o’-lantern',
    occasion: INVITATIONS.halloween,
    tags: ['cat', 'kids'],
    layout: 'snapshot',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [PEACH, MINT],
    wording: { overline: 'Come in disguise' },
    sample: { title: 'Milo’s Costume Party' },
  },
  {
    id: 'ghoulish-grins',
    title: 'Ghoulish Grins',
    altText: 'A round picture on a pattern of painted ghosts, bats and jack-o’-lanterns',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['ghost', 'family'],
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [CHARCOAL, GRASS_AUBERGINE],
    wording: { overline: 'Calling all little ghouls' },
    sample: { title: 'Join the Boo Crew' },
  },
]);
