import { OUTDOOR_PALETTES } from '@/artwork/drawings/palettes/outdoors';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  arecaFrond,
  goldenPineapple,
  monsteraFrond,
  pinkHibiscus,
  plumeriaBloom,
  scarletHibiscus,
  strelitziaStem,
  tinyPlumeria,
} from '@/artwork/drawings/subjects/tropicalPlants';
import {
  coconutCooler,
  flamingoLagoon,
  wadingFlamingo,
} from '@/artwork/drawings/subjects/tropicalShore';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const TROPICAL_THEME: Theme = {
  name: 'Tropical',
  tags: ['tropical', 'luau', 'hawaiian', 'palm', 'beach', 'summer'],
  primarySubject: flamingoLagoon,
  focalSubjects: [scarletHibiscus, plumeriaBloom, pinkHibiscus],
  fillers: [tinyPlumeria],
  sprigs: [monsteraFrond, arecaFrond, strelitziaStem],
  groundSubjects: [goldenPineapple, coconutCooler, scarletHibiscus, monsteraFrond, wadingFlamingo],
};

export const LUAU_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [wadingFlamingo, goldenPineapple, scarletHibiscus, coconutCooler],
  sprigs: [monsteraFrond, arecaFrond],
};

/** A subset that limits the number of foil bitmaps. */
export const TROPICAL_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [scarletHibiscus],
  sprigs: [monsteraFrond, arecaFrond],
};

export const FLAMINGO_PATTERN_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [wadingFlamingo, goldenPineapple, monsteraFrond],
  sprigs: [monsteraFrond],
};

export const TROPICAL_COLORWAYS = {
  aubergine: { name: 'Aubergine', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.aubergine },
  blush: { name: 'Blush', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.blush },
  butter: { name: 'Butter', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.butter },
  cotton: { name: 'Cotton', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.cotton },
  cream: { name: 'Cream', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.cream },
  creamAndMagenta: {
    name: 'Cream',
    palette: OUTDOOR_PALETTES.hibiscus,
    stock: STOCKS.cream,
    bandStock: STOCKS.magenta,
  },
  forest: { name: 'Forest', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.forest },
  mint: { name: 'Mint', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.mint },
  mintAndMagenta: {
    name: 'Mint',
    palette: OUTDOOR_PALETTES.hibiscus,
    stock: STOCKS.mint,
    bandStock: STOCKS.magenta,
  },
  navy: { name: 'Navy', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.navy },
  peach: { name: 'Peach', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.peach },
  skyAndNavy: {
    name: 'Sky',
    palette: OUTDOOR_PALETTES.hibiscus,
    stock: STOCKS.sky,
    bandStock: STOCKS.navy,
  },
  teal: { name: 'Teal', palette: OUTDOOR_PALETTES.hibiscus, stock: STOCKS.teal },
} satisfies Record<string, Colorway>;
