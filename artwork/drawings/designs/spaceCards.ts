import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { spaceExplorer } from '@/artwork/drawings/subjects/spaceExplorer';
import { SPACE_THEME } from '@/artwork/drawings/themes/space';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const AUBERGINE_AND_BUTTER: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.crayon,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.butter,
};
const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.crayon, stock: STOCKS.blush };
const COBALT_AND_NAVY: Colorway = {
  name: 'Cobalt',
  palette: PALETTES.crayon,
  stock: STOCKS.cobalt,
  bandStock: STOCKS.navy,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky };

export const DESIGNS = createLayeredDesigns(SPACE_THEME, [
  {
    id: 'best-in-the-galaxy',
    title: 'Best in the Galaxy',
    altText: 'A waving painted astronaut, a rover and a flying saucer against rays',
    occasion: CARDS.childBirthday,
    isFeatured: true,
    tags: ['alien', 'rover'],
    subjects: { primarySubject: spaceExplorer },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [COBALT_AND_NAVY, AUBERGINE_AND_BUTTER],
    wording: { greeting: 'Happy Birthday!', footer: 'to the best kid in the galaxy' },
  },
  {
    id: 'astronomical-thanks',
    title: 'Astronomical Thanks',
    altText: 'A heart filled with a painted rocket, planets and comets',
    occasion: CARDS.thankYou,
    isPremium: true,
    tags: ['heart'],
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [NAVY, BLUSH],
    wording: { greeting: 'Thank You', footer: 'to the moon and back' },
  },
  {
    id: 'dad-my-universe',
    title: 'Dad, My Universe',
    altText: 'Painted rockets, planets and satellites above and below a slanted band',
    occasion: CARDS.fathersDay,
    tags: ['dad'],
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [NAVY, SKY],
    wording: { greeting: 'Happy Father’s Day', footer: 'Best dad in the universe' },
  },
]);
