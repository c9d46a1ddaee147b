import { OUTDOOR_PALETTES } from '@/artwork/drawings/palettes/outdoors';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  desertDishGarden,
  pottedAloe,
  pottedBarrelCactus,
  pottedPricklyPear,
  pottedSaguaro,
} from '@/artwork/drawings/subjects/succulentPots';
import {
  aloeFlowerSpike,
  blueEcheveria,
  desertBloom,
  jadeSprig,
  mauveEcheveria,
  sedumSprig,
  tinyCactusFlower,
} from '@/artwork/drawings/subjects/succulents';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SUCCULENTS_THEME: Theme = {
  name: 'Succulents',
  tags: ['succulent', 'cactus', 'desert', 'plants', 'boho'],
  primarySubject: desertDishGarden,
  focalSubjects: [blueEcheveria, mauveEcheveria, desertBloom],
  fillers: [tinyCactusFlower],
  sprigs: [jadeSprig, sedumSprig, aloeFlowerSpike],
  groundSubjects: [pottedPricklyPear, pottedBarrelCactus, pottedSaguaro, pottedAloe],
};

export const POTTED_CACTUS_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [pottedSaguaro, pottedBarrelCactus, pottedPricklyPear, pottedAloe, blueEcheveria],
  sprigs: [],
};

/** A subset that limits the number of embroidery bitmaps. */
export const SUCCULENT_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [blueEcheveria, desertBloom, desertBloom],
  sprigs: [jadeSprig],
};

/** A subset that limits the number of linocut bitmaps. */
export const CACTUS_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [pottedSaguaro, pottedBarrelCactus, pottedPricklyPear],
  sprigs: [],
  groundSubjects: [pottedSaguaro, pottedBarrelCactus, pottedPricklyPear],
};

export const SUCCULENTS_COLORWAYS = {
  blush: { name: 'Blush', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.blush },
  blushAndForest: {
    name: 'Blush',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.blush,
    bandStock: STOCKS.forest,
  },
  blushAndMagenta: {
    name: 'Blush',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.blush,
    bandStock: STOCKS.magenta,
  },
  butter: { name: 'Butter', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.butter },
  butterAndTeal: {
    name: 'Butter',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.butter,
    bandStock: STOCKS.teal,
  },
  charcoal: { name: 'Charcoal', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.charcoal },
  cotton: { name: 'Cotton', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.cotton },
  cream: { name: 'Cream', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.cream },
  denim: { name: 'Denim', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.denim },
  forest: { name: 'Forest', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.forest },
  lilac: { name: 'Lilac', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.lilac },
  linen: { name: 'Linen', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.linen },
  mint: { name: 'Mint', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.mint },
  mintAndForest: {
    name: 'Mint',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.mint,
    bandStock: STOCKS.forest,
  },
  mintAndTeal: {
    name: 'Mint',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.mint,
    bandStock: STOCKS.teal,
  },
  peach: { name: 'Peach', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.peach },
  plum: { name: 'Plum', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.plum },
  sage: { name: 'Sage', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.sage },
  sageAndForest: {
    name: 'Sage',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.sage,
    bandStock: STOCKS.forest,
  },
  skyAndForest: {
    name: 'Sky',
    palette: OUTDOOR_PALETTES.mesa,
    stock: STOCKS.sky,
    bandStock: STOCKS.forest,
  },
  terracotta: { name: 'Terracotta', palette: OUTDOOR_PALETTES.mesa, stock: STOCKS.terracotta },
} satisfies Record<string, Colorway>;
