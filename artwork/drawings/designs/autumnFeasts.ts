import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { acorn, oakSprig, pumpkin, sunflower, wheat } from '@/artwork/drawings/subjects/autumn';
import {
  cornucopia,
  flintCorn,
  harvestApple,
  harvestPear,
  sugarMapleLeaf,
} from '@/artwork/drawings/subjects/autumnProduce';
import { harvestTurkey, pumpkinPie } from '@/artwork/drawings/subjects/thanksgivingTable';
import { AUTUMN_THEME } from '@/artwork/drawings/themes/autumn';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.harvest;
const BUTTER = { name: 'Butter', palette: PALETTE, stock: STOCKS.butter };
const BUTTER_TERRACOTTA = {
  name: 'Butter',
  palette: PALETTE,
  stock: STOCKS.butter,
  bandStock: STOCKS.terracotta,
};
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const CREAM_TERRACOTTA = {
  name: 'Cream',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.terracotta,
};
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const PEACH = { name: 'Peach', palette: PALETTE, stock: STOCKS.peach };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const PLUM_TERRACOTTA = {
  name: 'Plum',
  palette: PALETTE,
  stock: STOCKS.plum,
  bandStock: STOCKS.terracotta,
};
const SAGE = { name: 'Sage', palette: PALETTE, stock: STOCKS.sage };
const SKY = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky };
const SKY_TERRACOTTA = {
  name: 'Sky',
  palette: PALETTE,
  stock: STOCKS.sky,
  bandStock: STOCKS.terracotta,
};

export const DESIGNS = createLayeredDesigns(AUTUMN_THEME, [
  {
    id: 'turkey-trot',
    title: 'Turkey Trot',
    altText: 'A painted turkey on sunny hills between a pumpkin and a pie',
    occasion: INVITATIONS.thanksgiving,
    isFeatured: true,
    tags: ['turkey', 'kids'],
    subjects: {
      primarySubject: harvestTurkey,
      groundSubjects: [pumpkin, pumpkinPie],
      fillers: [sugarMapleLeaf, acorn],
    },
    layout: 'hills',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, SKY_TERRACOTTA],
    wording: { overline: 'Gobble till you wobble' },
    sample: { title: 'Turkey Day' },
  },
  {
    id: 'horn-of-plenty',
    title: 'Horn of Plenty',
    altText: 'A painted cornucopia of fruit, wheat and pumpkin in an arch on gingham',
    occasion: INVITATIONS.thanksgiving,
    isPremium: true,
    tags: ['cornucopia'],
    subjects: { primarySubject: cornucopia },
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [PEACH, SAGE, SKY],
    wording: { overline: 'Share in the bounty' },
    sample: { title: 'Thanksgiving Dinner' },
  },
  {
    id: 'save-room-for-pie',
    title: 'Save Room for Pie',
    altText: 'A ring of painted pumpkin pies, apples and pears',
    occasion: INVITATIONS.thanksgiving,
    tags: ['pie', 'friendsgiving'],
    subjects: {
      focalSubjects: [pumpkinPie, harvestApple, harvestPear],
      fillers: [sugarMapleLeaf, acorn],
    },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [BUTTER_TERRACOTTA, FOREST],
    wording: { overline: 'Bring your best pie' },
    sample: { title: 'Friendsgiving' },
  },
  {
    id: 'maple-drift',
    title: 'Maple Drift',
    altText: 'Block-printed maple leaves, oak leaves and acorns falling from the top edge',
    occasion: INVITATIONS.thanksgiving,
    tags: ['maple', 'rustic'],
    subjects: { focalSubjects: [sugarMapleLeaf], sprigs: [oakSprig], fillers: [acorn] },
    layout: 'confetti',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CREAM_TERRACOTTA, SAGE],
    wording: { overline: 'Gather and give thanks' },
    sample: { title: 'Thanksgiving at Home' },
  },
  {
    id: 'gilded-harvest',
    title: 'Gilded Harvest',
    altText: 'Gold foil maple leaves, oak leaves and wheat down one side',
    occasion: INVITATIONS.thanksgiving,
    isPremium: true,
    tags: ['elegant'],
    subjects: { focalSubjects: [sugarMapleLeaf], sprigs: [oakSprig, wheat], fillers: [acorn] },
    layout: 'sideCascade',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [FOREST],
    wording: { overline: 'An evening of gratitude' },
    sample: { title: 'A Feast of Thanks' },
  },
  {
    id: 'orchard-table',
    title: 'Orchard Table',
    altText: 'Painted apples, pears and autumn leaves climbing both sides',
    occasion: INVITATIONS.thanksgiving,
    isPremium: true,
    tags: ['apples', 'pears'],
    subjects: { focalSubjects: [harvestApple, harvestPear, sugarMapleLeaf], fillers: [acorn] },
    layout: 'twinVines',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [NAVY, CREAM, FOREST],
    wording: { overline: 'Pull up a chair' },
    sample: { title: 'Our Harvest Table' },
  },
  {
    id: 'heaps-of-thanks',
    title: 'Heaps of Thanks',
    altText: 'A painted pile of pumpkins, apples, pears and sunflowers',
    occasion: INVITATIONS.thanksgiving,
    isPremium: true,
    isFeatured: true,
    tags: ['apples'],
    subjects: { focalSubjects: [pumpkin, harvestApple, sunflower, harvestPear] },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [PLUM_TERRACOTTA, BUTTER, SKY],
    wording: { overline: 'There is plenty for everyone' },
    sample: { title: 'The Big Family Feast' },
  },
  {
    id: 'turkey-and-trimmings',
    title: 'Turkey and Trimmings',
    altText: 'A turkey inside a border of painted pies, corn, leaves and pumpkins',
    occasion: INVITATIONS.thanksgiving,
    tags: ['turkey', 'pie'],
    subjects: {
      primarySubject: harvestTurkey,
      focalSubjects: [pumpkinPie, flintCorn, sugarMapleLeaf, pumpkin],
    },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [SAGE, NAVY, PLUM],
    wording: { overline: 'Stretchy pants welcome' },
    sample: { title: 'Turkey and Trimmings' },
  },
  {
    id: 'thankful-for-us',
    title: 'Thankful for Us',
    altText: 'A picture in a scalloped frame on gingham, with a maple leaf and a pumpkin',
    occasion: INVITATIONS.thanksgiving,
    isPremium: true,
    tags: ['family', 'turkey'],
    subjects: {
      primarySubject: harvestTurkey,
      focalSubjects: [pumpkin, sugarMapleLeaf, harvestPear],
    },
    layout: 'scallopPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BUTTER_TERRACOTTA, SAGE],
    wording: { overline: 'So much to be thankful for' },
    sample: { title: 'Thanksgiving with Us' },
  },
]);
