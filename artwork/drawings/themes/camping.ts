import { OUTDOOR_PALETTES } from '@/artwork/drawings/palettes/outdoors';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cedarCanoe } from '@/artwork/drawings/subjects/campingCanoe';
import { enamelMug, stormLantern, trailCompass } from '@/artwork/drawings/subjects/campingGear';
import {
  canvasTent,
  logCampfire,
  mountainCampsite,
  ridgePine,
  snowyPeaks,
  tinyPine,
} from '@/artwork/drawings/subjects/campingScenery';
import { bunting, star } from '@/artwork/drawings/subjects/party';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const CAMPING_THEME: Theme = {
  name: 'Camping',
  tags: ['camping', 'campout', 'tent', 'outdoors', 'mountains', 'adventure'],
  primarySubject: mountainCampsite,
  focalSubjects: [
    canvasTent,
    logCampfire,
    ridgePine,
    stormLantern,
    cedarCanoe,
    trailCompass,
    enamelMug,
  ],
  fillers: [star, tinyPine],
  groundSubjects: [stormLantern, logCampfire, enamelMug, cedarCanoe, trailCompass, ridgePine],
  banner: bunting,
};

/** A subset that limits the number of linocut bitmaps. */
export const CAMPING_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [canvasTent, ridgePine, logCampfire, snowyPeaks],
  fillers: [star],
  groundSubjects: [ridgePine, canvasTent, logCampfire, ridgePine, snowyPeaks],
};

export const CAMPING_COLORWAYS = {
  butter: { name: 'Butter', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.butter },
  butterAndTeal: {
    name: 'Butter',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.butter,
    bandStock: STOCKS.teal,
  },
  butterInset: { name: 'Butter', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.forest },
  charcoal: { name: 'Charcoal', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.charcoal },
  charcoalAndTerracotta: {
    name: 'Charcoal',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.charcoal,
    bandStock: STOCKS.terracotta,
  },
  cream: { name: 'Cream', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.cream },
  creamAndCrimson: {
    name: 'Cream',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.cream,
    bandStock: STOCKS.crimson,
  },
  forest: { name: 'Forest', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.forest },
  forestBand: {
    name: 'Forest',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.cream,
    bandStock: STOCKS.forest,
  },
  kraft: { name: 'Kraft', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.kraft },
  mint: { name: 'Mint', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.mint },
  navy: { name: 'Navy', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.navy },
  navyAndGrass: {
    name: 'Navy',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.navy,
    bandStock: STOCKS.grass,
  },
  navyInset: { name: 'Navy', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.cream },
  peach: { name: 'Peach', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.peach },
  sage: { name: 'Sage', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.sage },
  sky: { name: 'Sky', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.sky },
  skyAndTeal: {
    name: 'Sky',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.sky,
    bandStock: STOCKS.teal,
  },
  terracotta: { name: 'Terracotta', palette: OUTDOOR_PALETTES.pinewood, stock: STOCKS.terracotta },
  terracottaBand: {
    name: 'Terracotta',
    palette: OUTDOOR_PALETTES.pinewood,
    stock: STOCKS.cream,
    bandStock: STOCKS.terracotta,
  },
} satisfies Record<string, Colorway>;
