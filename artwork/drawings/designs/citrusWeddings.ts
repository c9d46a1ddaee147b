import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemon, lemonTree } from '@/artwork/drawings/subjects/citrus';
import {
  citrusBlossomSprig,
  leafyOrange,
  majolicaTile,
} from '@/artwork/drawings/subjects/citrusGrove';
import { blossom } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CREAM: Colorway = { name: 'Cream', palette: PALETTES.lemon, stock: STOCKS.cream };
const FOREST: Colorway = { name: 'Forest', palette: PALETTES.lemon, stock: STOCKS.forest };
const KRAFT: Colorway = { name: 'Kraft', palette: PALETTES.lemon, stock: STOCKS.kraft };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.lemon, stock: STOCKS.navy };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky };
const WHITE: Colorway = { name: 'White', palette: PALETTES.lemon, stock: STOCKS.cotton };

const ORANGES = {
  focalSubjects: [leafyOrange],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};
const LEMON_BLOSSOMS = {
  primarySubject: lemonTree,
  focalSubjects: [lemon],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};
const TILES = { primarySubject: lemonTree, focalSubjects: [majolicaTile, lemon] };
const MIXED_FRUIT = {
  primarySubject: lemonTree,
  focalSubjects: [leafyOrange, lemon],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};

export const DESIGNS = createLayeredDesigns(CITRUS_THEME, [
  {
    id: 'orange-blossom-vows',
    title: 'Orange Blossom Vows',
    altText: 'Watercolor oranges and blossoms over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    tags: ['orange'],
    subjects: ORANGES,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [WHITE, SKY],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'lemon-pergola',
    title: 'Lemon Pergola',
    altText: 'An arch of watercolor lemons and blossoms',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    subjects: LEMON_BLOSSOMS,
    layout: 'floralArch',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE, SKY],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'majolica',
    title: 'Majolica',
    altText: 'A border of painted majolica tiles and lemons around a potted lemon tree',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['tile'],
    subjects: TILES,
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [WHITE, NAVY],
    wording: { overline: 'The marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'the-orangery',
    title: 'The Orangery',
    altText: 'Painted oranges and blossoms climbing both sides',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['orange'],
    subjects: ORANGES,
    layout: 'twinVines',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [FOREST, CREAM, NAVY],
    wording: { overline: 'Join us as we wed', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'sorrento-crest',
    title: 'Sorrento Crest',
    altText: 'An oval crest of a potted lemon tree, framed by painted lemons and blossoms',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['crest'],
    subjects: LEMON_BLOSSOMS,
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [SKY, NAVY],
    wording: { overline: 'Celebrate the marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'citrus-wreath',
    title: 'Citrus Wreath',
    altText: 'A wreath of block-printed oranges and lemons',
    occasion: INVITATIONS.wedding,
    tags: ['orange', 'wreath'],
    subjects: MIXED_FRUIT,
    layout: 'wreath',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, KRAFT],
    wording: { overline: 'Celebrate with us', replyPrompt: 'Kindly reply to' },
  },
]);
