import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { acorn, oakSprig, pumpkin, sunflower, wheat } from '@/artwork/drawings/subjects/autumn';
import {
  cornucopia,
  harvestApple,
  harvestPear,
  sugarMapleLeaf,
} from '@/artwork/drawings/subjects/autumnProduce';
import { harvestTurkey, pumpkinPie } from '@/artwork/drawings/subjects/thanksgivingTable';
import { AUTUMN_THEME } from '@/artwork/drawings/themes/autumn';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.harvest;
const BUTTER_TERRACOTTA = {
  name: 'Butter',
  palette: PALETTE,
  stock: STOCKS.butter,
  bandStock: STOCKS.terracotta,
};
const CREAM_TERRACOTTA = {
  name: 'Cream',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.terracotta,
};
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const KRAFT = { name: 'Kraft', palette: PALETTE, stock: STOCKS.kraft };
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const TERRACOTTA = { name: 'Terracotta', palette: PALETTE, stock: STOCKS.terracotta };

export const DESIGNS = createLayeredDesigns(AUTUMN_THEME, [
  {
    id: 'gobble-gobble',
    title: 'Gobble Gobble',
    altText: 'A painted turkey on a sunburst between a pie and a pumpkin',
    occasion: CARDS.thanksgiving,
    tags: ['turkey', 'kids'],
    subjects: {
      primarySubject: harvestTurkey,
      groundSubjects: [pumpkinPie, pumpkin],
      fillers: [sugarMapleLeaf, acorn],
    },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [BUTTER_TERRACOTTA, MINT],
    wording: { greeting: 'Gobble Gobble!', footer: 'Happy Thanksgiving' },
  },
  {
    id: 'grateful-heart',
    title: 'Grateful Heart',
    altText: 'A heart filled with a cornucopia, fruit and autumn leaves',
    occasion: CARDS.thanksgiving,
    tags: ['cornucopia'],
    subjects: {
      primarySubject: cornucopia,
      focalSubjects: [sugarMapleLeaf, harvestApple, harvestPear, pumpkin],
      fillers: [acorn],
    },
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [TERRACOTTA],
    wording: { greeting: 'Grateful for You', footer: 'Happy Thanksgiving' },
  },
  {
    id: 'golden-thanks',
    title: 'Golden Thanks',
    altText: 'A symmetric gold foil frame of maple leaves, oak leaves and wheat',
    occasion: CARDS.thanksgiving,
    isPremium: true,
    tags: ['elegant'],
    subjects: { focalSubjects: [sugarMapleLeaf], sprigs: [oakSprig, wheat], fillers: [acorn] },
    layout: 'mirrorFrame',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [FOREST],
    wording: { greeting: 'Give Thanks', footer: 'Wishing you a season of plenty' },
  },
  {
    id: 'wheat-and-maple',
    title: 'Wheat and Maple',
    altText: 'A block-printed garland of sunflowers, maple leaves and wheat',
    occasion: CARDS.thanksgiving,
    isFeatured: true,
    tags: ['sunflower', 'rustic'],
    subjects: { focalSubjects: [sunflower, sugarMapleLeaf, sunflower] },
    layout: 'topGarland',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [KRAFT, CREAM_TERRACOTTA],
    wording: { footer: 'May your table and heart be full' },
  },
]);
