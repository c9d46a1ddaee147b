import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { bookStack, diploma, mortarboard } from '@/artwork/drawings/subjects/graduation';
import { star } from '@/artwork/drawings/subjects/party';
import { littleSchoolhouse } from '@/artwork/drawings/subjects/schoolCenterpieces';
import { crossedPencils, pencilCup, teachersApple } from '@/artwork/drawings/subjects/schoolDays';
import {
  classroomGlobe,
  foldedPlane,
  schoolBackpack,
  slateChalkboard,
} from '@/artwork/drawings/subjects/schoolEquipment';
import { bus } from '@/artwork/drawings/subjects/vehicles';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SCHOOL_DAYS_THEME: Theme = {
  name: 'School Days',
  tags: ['school', 'classroom', 'teacher', 'apple', 'pencils', 'kids'],
  primarySubject: littleSchoolhouse,
  focalSubjects: [teachersApple, crossedPencils, classroomGlobe, schoolBackpack, bus],
  fillers: [star, foldedPlane],
  groundSubjects: [schoolBackpack, classroomGlobe, teachersApple, pencilCup, slateChalkboard, bus],
};

export const YOUNG_GRADUATE_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: bookStack,
  focalSubjects: [
    mortarboard,
    crossedPencils,
    teachersApple,
    diploma,
    classroomGlobe,
    schoolBackpack,
  ],
};

export const SCHOOL_DAYS_COLORWAYS = {
  blushAndMagenta: {
    name: 'Blush',
    palette: PALETTES.crayon,
    stock: STOCKS.blush,
    bandStock: STOCKS.magenta,
  },
  blushAndTeal: {
    name: 'Blush',
    palette: PALETTES.crayon,
    stock: STOCKS.blush,
    bandStock: STOCKS.teal,
  },
  butter: { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter },
  butterAndCobalt: {
    name: 'Butter',
    palette: PALETTES.crayon,
    stock: STOCKS.butter,
    bandStock: STOCKS.cobalt,
  },
  butterAndNavy: {
    name: 'Butter',
    palette: PALETTES.crayon,
    stock: STOCKS.butter,
    bandStock: STOCKS.navy,
  },
  butterAndTeal: {
    name: 'Butter',
    palette: PALETTES.crayon,
    stock: STOCKS.butter,
    bandStock: STOCKS.teal,
  },
  cobaltBand: {
    name: 'Cobalt',
    palette: PALETTES.crayon,
    stock: STOCKS.cream,
    bandStock: STOCKS.cobalt,
  },
  coralBand: {
    name: 'Coral',
    palette: PALETTES.crayon,
    stock: STOCKS.cream,
    bandStock: STOCKS.coral,
  },
  cottonAndCobalt: {
    name: 'Cotton',
    palette: PALETTES.crayon,
    stock: STOCKS.cotton,
    bandStock: STOCKS.cobalt,
  },
  cream: { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream },
  creamAndCobalt: {
    name: 'Cream',
    palette: PALETTES.crayon,
    stock: STOCKS.cream,
    bandStock: STOCKS.cobalt,
  },
  creamAndGrass: {
    name: 'Cream',
    palette: PALETTES.crayon,
    stock: STOCKS.cream,
    bandStock: STOCKS.grass,
  },
  forest: { name: 'Forest', palette: PALETTES.crayon, stock: STOCKS.forest },
  mint: { name: 'Mint', palette: PALETTES.crayon, stock: STOCKS.mint },
  mintAndNavy: {
    name: 'Mint',
    palette: PALETTES.crayon,
    stock: STOCKS.mint,
    bandStock: STOCKS.navy,
  },
  navy: { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy },
  sky: { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky },
  skyAndCobalt: {
    name: 'Sky',
    palette: PALETTES.crayon,
    stock: STOCKS.sky,
    bandStock: STOCKS.cobalt,
  },
  skyAndCoral: {
    name: 'Sky',
    palette: PALETTES.crayon,
    stock: STOCKS.sky,
    bandStock: STOCKS.coral,
  },
  skyAndGrass: {
    name: 'Sky',
    palette: PALETTES.crayon,
    stock: STOCKS.sky,
    bandStock: STOCKS.grass,
  },
  skyAndNavy: { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.navy },
} satisfies Record<string, Colorway>;
