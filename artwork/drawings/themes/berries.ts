import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  blueberryCluster,
  blueberrySprig,
  leafyBlackberry,
  leafyRaspberry,
  strawberrySprig,
  tinyStrawberry,
} from '@/artwork/drawings/subjects/berries';
import { berryBasket } from '@/artwork/drawings/subjects/berryBasket';
import { berryJamJar, berryShortcake } from '@/artwork/drawings/subjects/berryTreats';
import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { strawberry } from '@/artwork/drawings/subjects/fruit';
import { daisy } from '@/artwork/drawings/subjects/meadow';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const BERRIES_THEME: Theme = {
  name: 'Berries',
  tags: ['strawberry', 'berries', 'blueberry', 'fruit', 'summer'],
  primarySubject: berryBasket,
  focalSubjects: [strawberry, daisy, strawberry],
  fillers: [blossom, floret],
  sprigs: [leafSprig, eucalyptus],
};

export const MIXED_BERRY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [strawberry, blueberryCluster, leafyRaspberry, leafyBlackberry],
  fillers: [blossom, tinyStrawberry],
  sprigs: [strawberrySprig, blueberrySprig, leafSprig],
  groundSubjects: [
    berryJamJar,
    strawberry,
    blueberryCluster,
    leafyRaspberry,
    berryShortcake,
    leafyBlackberry,
  ],
};

/** A subset that limits the number of linocut bitmaps. */
export const BERRY_PRINT_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [strawberry, blueberryCluster, strawberry],
  fillers: [blossom],
  sprigs: [strawberrySprig],
};

export const BERRIES_COLORWAYS = {
  blush: { name: 'Blush', palette: PALETTES.strawberry, stock: STOCKS.blush },
  butter: { name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter },
  butterAndGrass: {
    name: 'Butter',
    palette: PALETTES.strawberry,
    stock: STOCKS.butter,
    bandStock: STOCKS.grass,
  },
  cotton: { name: 'Cotton', palette: PALETTES.strawberry, stock: STOCKS.cotton },
  cottonAndCobalt: {
    name: 'Cotton',
    palette: PALETTES.strawberry,
    stock: STOCKS.cotton,
    bandStock: STOCKS.cobalt,
  },
  cream: { name: 'Cream', palette: PALETTES.strawberry, stock: STOCKS.cream },
  creamAndGrass: {
    name: 'Cream',
    palette: PALETTES.strawberry,
    stock: STOCKS.cream,
    bandStock: STOCKS.grass,
  },
  denim: { name: 'Denim', palette: PALETTES.strawberry, stock: STOCKS.denim },
  kraft: { name: 'Kraft', palette: PALETTES.strawberry, stock: STOCKS.kraft },
  linen: { name: 'Linen', palette: PALETTES.strawberry, stock: STOCKS.linen },
  mint: { name: 'Mint', palette: PALETTES.strawberry, stock: STOCKS.mint },
  mintAndGrass: {
    name: 'Mint',
    palette: PALETTES.strawberry,
    stock: STOCKS.mint,
    bandStock: STOCKS.grass,
  },
  navy: { name: 'Navy', palette: PALETTES.strawberry, stock: STOCKS.navy },
  sage: { name: 'Sage', palette: PALETTES.strawberry, stock: STOCKS.sage },
  sky: { name: 'Sky', palette: PALETTES.strawberry, stock: STOCKS.sky },
  skyAndNavy: {
    name: 'Sky',
    palette: PALETTES.strawberry,
    stock: STOCKS.sky,
    bandStock: STOCKS.navy,
  },
} satisfies Record<string, Colorway>;
