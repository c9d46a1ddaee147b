import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  bookStack,
  diploma,
  laurel,
  mortarboard,
  rosette,
} from '@/artwork/drawings/subjects/graduation';
import { campusHall } from '@/artwork/drawings/subjects/graduationCampus';
import {
  bayLaurelSprig,
  graduationGown,
  sealedCertificate,
  tinyMortarboard,
} from '@/artwork/drawings/subjects/graduationRegalia';
import { bunting, sparkle, star } from '@/artwork/drawings/subjects/party';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const GRADUATION_THEME: Theme = {
  name: 'Graduation',
  tags: ['graduation', 'grad', 'school', 'cap', 'commencement'],
  primarySubject: bookStack,
  focalSubjects: [mortarboard, diploma, rosette, laurel],
  fillers: [star, sparkle],
  groundSubjects: [diploma, rosette],
  banner: bunting,
};

export const CAMPUS_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: campusHall,
  focalSubjects: [mortarboard, diploma, graduationGown, rosette, sealedCertificate],
  fillers: [tinyMortarboard, star],
  groundSubjects: [mortarboard, sealedCertificate, graduationGown],
};

export const BAY_LAUREL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [mortarboard, diploma, rosette],
  fillers: [star],
  sprigs: [bayLaurelSprig, laurel],
};

export const GRADUATION_COLORWAYS = {
  butter: { name: 'Butter', palette: PALETTES.varsity, stock: STOCKS.butter },
  butterAndNavy: {
    name: 'Butter',
    palette: PALETTES.varsity,
    stock: STOCKS.butter,
    bandStock: STOCKS.navy,
  },
  cream: { name: 'Cream', palette: PALETTES.varsity, stock: STOCKS.cream },
  creamAndGrass: {
    name: 'Cream',
    palette: PALETTES.varsity,
    stock: STOCKS.cream,
    bandStock: STOCKS.grass,
  },
  creamAndNavy: {
    name: 'Cream',
    palette: PALETTES.varsity,
    stock: STOCKS.cream,
    bandStock: STOCKS.navy,
  },
  crimson: { name: 'Crimson', palette: PALETTES.varsity, stock: STOCKS.crimson },
  navy: { name: 'Navy', palette: PALETTES.varsity, stock: STOCKS.navy },
  scholarButter: { name: 'Butter', palette: PALETTES.scholar, stock: STOCKS.butter },
  scholarCotton: { name: 'Cotton', palette: PALETTES.scholar, stock: STOCKS.cotton },
  scholarCream: { name: 'Cream', palette: PALETTES.scholar, stock: STOCKS.cream },
  scholarMint: { name: 'Mint', palette: PALETTES.scholar, stock: STOCKS.mint },
  scholarNavy: { name: 'Navy', palette: PALETTES.scholar, stock: STOCKS.navy },
  sky: { name: 'Sky', palette: PALETTES.varsity, stock: STOCKS.sky },
  skyAndCrimson: {
    name: 'Sky',
    palette: PALETTES.varsity,
    stock: STOCKS.sky,
    bandStock: STOCKS.crimson,
  },
  skyAndNavy: { name: 'Sky', palette: PALETTES.varsity, stock: STOCKS.sky, bandStock: STOCKS.navy },
} satisfies Record<string, Colorway>;
