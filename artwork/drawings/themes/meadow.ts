import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { anemone, blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { bee, butterfly, daisy, ladybird, tulip } from '@/artwork/drawings/subjects/meadow';
import { strawSkep } from '@/artwork/drawings/subjects/meadowBeehive';
import {
  briarRose,
  cloverLeaflets,
  cloverSprig,
  harebellSprig,
  meadowConeflower,
} from '@/artwork/drawings/subjects/meadowFlowers';
import { hedgeWren, meadowDragonfly } from '@/artwork/drawings/subjects/meadowWildlife';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const MEADOW_THEME: Theme = {
  name: 'Meadow',
  tags: ['garden', 'flowers', 'spring', 'nature', 'meadow'],
  primarySubject: butterfly,
  focalSubjects: [daisy, butterfly, anemone],
  fillers: [floret, ladybird],
  sprigs: [leafSprig, tulip, eucalyptus],
};

export const HEDGEROW_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: hedgeWren,
  focalSubjects: [briarRose, daisy, meadowConeflower],
  fillers: [floret, blossom],
  sprigs: [harebellSprig, leafSprig, cloverSprig],
};

export const POLLINATOR_SUBJECTS: Partial<ThemeSubjects> = {
  ...HEDGEROW_SUBJECTS,
  primarySubject: strawSkep,
  focalSubjects: [butterfly, daisy, bee, briarRose, meadowDragonfly],
  fillers: [floret, cloverLeaflets],
};

/** A subset that limits the number of foil bitmaps. */
export const MEADOW_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [butterfly, anemone, blossom],
  fillers: [floret],
  sprigs: [leafSprig, eucalyptus],
};

export const MEADOW_COLORWAYS = {
  blush: { name: 'Blush', palette: PALETTES.dahlia, stock: STOCKS.blush },
  butter: { name: 'Butter', palette: PALETTES.dahlia, stock: STOCKS.butter },
  butterAndTeal: {
    name: 'Butter',
    palette: PALETTES.dahlia,
    stock: STOCKS.butter,
    bandStock: STOCKS.teal,
  },
  cotton: { name: 'Cotton', palette: PALETTES.dahlia, stock: STOCKS.cotton },
  cream: { name: 'Cream', palette: PALETTES.dahlia, stock: STOCKS.cream },
  creamAndForest: {
    name: 'Cream',
    palette: PALETTES.dahlia,
    stock: STOCKS.cream,
    bandStock: STOCKS.forest,
  },
  forest: { name: 'Forest', palette: PALETTES.dahlia, stock: STOCKS.forest },
  mint: { name: 'Mint', palette: PALETTES.dahlia, stock: STOCKS.mint },
  navy: { name: 'Navy', palette: PALETTES.dahlia, stock: STOCKS.navy },
  peach: { name: 'Peach', palette: PALETTES.dahlia, stock: STOCKS.peach },
  plum: { name: 'Plum', palette: PALETTES.dahlia, stock: STOCKS.plum },
  sage: { name: 'Sage', palette: PALETTES.dahlia, stock: STOCKS.sage },
  sky: { name: 'Sky', palette: PALETTES.dahlia, stock: STOCKS.sky },
  skyAndGrass: {
    name: 'Sky',
    palette: PALETTES.dahlia,
    stock: STOCKS.sky,
    bandStock: STOCKS.grass,
  },
  slate: { name: 'Slate', palette: PALETTES.dahlia, stock: STOCKS.slate },
  teal: { name: 'Teal', palette: PALETTES.dahlia, stock: STOCKS.teal },
} satisfies Record<string, Colorway>;
