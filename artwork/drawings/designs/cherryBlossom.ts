import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  cherryLeafSprig,
  sakuraBranch,
  sakuraBudTwig,
  sakuraCluster,
  saucerMagnolia,
} from '@/artwork/drawings/subjects/cherryBlossom';
import { blossomFan } from '@/artwork/drawings/subjects/cranesAndFans';
import { CHERRY_BLOSSOM_THEME } from '@/artwork/drawings/themes/cherryBlossom';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.blush };
const BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.butter,
};
const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.cream };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.forest,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.navy };
const SAKURA_PINK_ON_PLUM: Colorway = {
  name: 'Plum',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.plum,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.sky };
const SLATE: Colorway = { name: 'Slate', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.slate };
const TEAL: Colorway = { name: 'Teal', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.teal };
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.cotton,
};

const MAGNOLIAS = {
  focalSubjects: [saucerMagnolia, sakuraCluster],
  sprigs: [sakuraBranch, cherryLeafSprig, sakuraBudTwig],
};
const FANS = { focalSubjects: [blossomFan, sakuraCluster] };

export const DESIGNS = createLayeredDesigns(CHERRY_BLOSSOM_THEME, [
  {
    id: 'under-the-blossoms',
    title: 'Under the Blossoms',
    altText: 'A canopy of watercolor cherry blossom branches',
    occasion: INVITATIONS.wedding,
    layout: 'topGarland',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [WHITE, SKY],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'a-thousand-years',
    title: 'A Thousand Years',
    altText: 'A crane flying over cherry blossoms in a thin frame',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    layout: 'medallion',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [NAVY, CREAM, FOREST],
    wording: { overline: 'Celebrate the marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'magnolia-vows',
    title: 'Magnolia Vows',
    altText: 'Watercolor magnolias and cherry blossoms over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    subjects: MAGNOLIAS,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE, MINT],
    wording: { overline: 'Join us as we say I do', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'blossom-walk',
    title: 'Blossom Walk',
    altText: 'An arch of painted cherry blossom branches',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    layout: 'floralArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [SLATE, WHITE],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'sakura-portrait',
    title: 'Sakura Portrait',
    altText: 'A round picture in a wreath of painted cherry blossom branches',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['wreath'],
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [WHITE, TEAL],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'her-biggest-fans',
    title: 'Her Biggest Fans',
    altText: 'A diamond wallpaper of painted folding fans and cherry blossoms',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    tags: ['fan'],
    subjects: FANS,
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { ...BLUSH, bandStock: STOCKS.teal },
      { ...NAVY, bandStock: STOCKS.blush },
    ],
    wording: { overline: 'From her biggest fans' },
  },
  {
    id: 'blossom-tea',
    title: 'Blossom Tea',
    altText: 'Painted folding fans and cherry blossoms around a white arch',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    tags: ['fan'],
    subjects: FANS,
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [MINT, SAKURA_PINK_ON_PLUM],
    wording: { overline: 'Showering the bride' },
  },
  {
    id: 'magnolia-brunch',
    title: 'Magnolia Brunch',
    altText: 'Watercolor magnolias and cherry blossoms along the bottom edge',
    occasion: INVITATIONS.bridalShower,
    subjects: MAGNOLIAS,
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, BUTTER],
    wording: { overline: 'Brunch with the bride' },
  },
  {
    id: 'little-blossom',
    title: 'Little Blossom',
    altText: 'Watercolor cherry blossom branches drifting down from the top edge',
    occasion: INVITATIONS.babyShower,
    layout: 'confetti',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY, WHITE],
    wording: { overline: 'A little blossom is due' },
  },
  {
    id: 'three-in-blossom',
    title: 'Three in Blossom',
    altText: 'A large number 3 trimmed with painted cherry blossom branches',
    occasion: INVITATIONS.childBirthday,
    layout: 'floralNumeral',
    age: 3,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [MINT, NAVY, BLUSH],
    wording: { overline: 'Our blossom is growing' },
    sample: { title: 'Emi is three!' },
  },
]);
