import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { ART_STUDIO_PALETTES } from '@/artwork/drawings/palettes/artStudio';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PAINT_SPLASHES, paintDrops } from '@/artwork/drawings/subjects/artPaints';
import {
  ART_STUDIO_RISOGRAPH_SUBJECTS,
  ART_STUDIO_THEME,
} from '@/artwork/drawings/themes/artStudio';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_AND_AUBERGINE: Colorway = {
  name: 'Blush',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.blush,
  bandStock: STOCKS.aubergine,
};
const BUTTER_AND_COBALT: Colorway = {
  name: 'Butter',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.butter,
  bandStock: STOCKS.cobalt,
};
const BUTTER_AND_MAGENTA: Colorway = {
  name: 'Butter',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.butter,
  bandStock: STOCKS.magenta,
};
const COBALT: Colorway = {
  name: 'Cobalt',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cobalt,
};
const COTTON_AND_MAGENTA: Colorway = {
  name: 'Cotton',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cotton,
  bandStock: STOCKS.magenta,
};
const COTTON_AND_NAVY: Colorway = {
  name: 'Cotton',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cotton,
  bandStock: STOCKS.navy,
};
const CREAM_AND_COBALT: Colorway = {
  name: 'Cream',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const MINT_AND_MAGENTA: Colorway = {
  name: 'Mint',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.mint,
  bandStock: STOCKS.magenta,
};
const SKY_AND_TEAL: Colorway = {
  name: 'Sky',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.sky,
  bandStock: STOCKS.teal,
};
const TEAL_AND_BUTTER: Colorway = {
  name: 'Teal',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.teal,
  bandStock: STOCKS.butter,
};

export const DESIGNS = createLayeredDesigns(ART_STUDIO_THEME, [
  {
    id: 'five-in-full-color',
    title: 'Five in Full Color',
    altText: 'A polka-dot number 5 between a painted jar of brushes and an easel',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['5th', 'easel'],
    layout: 'standingNumeral',
    age: 5,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SKY_AND_TEAL, BUTTER_AND_COBALT],
    wording: { overline: 'Let’s make a masterpiece' },
    sample: { title: 'Sana is five!' },
  },
  {
    id: 'six-splashes',
    title: 'Six Splashes',
    altText: 'A cut-out number 6 filled with bright paint splashes',
    occasion: INVITATIONS.childBirthday,
    tags: ['6th', 'splatter'],
    subjects: { focalSubjects: PAINT_SPLASHES, fillers: [paintDrops] },
    layout: 'dieCutNumeral',
    age: 6,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [COTTON_AND_MAGENTA, COBALT],
    wording: { overline: 'Splish, splat, six' },
    sample: { title: 'Yuki turns six' },
  },
  {
    id: 'seven-shades',
    title: 'Seven Shades',
    altText: 'A large number 7 among painted palettes, crayons, brushes and paints',
    occasion: INVITATIONS.childBirthday,
    tags: ['7th', 'palette'],
    layout: 'discNumeral',
    age: 7,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [TEAL_AND_BUTTER, BLUSH_AND_AUBERGINE],
    wording: { overline: 'Color us excited' },
    sample: { title: 'Ada turns seven' },
  },
  {
    id: 'cre-eight',
    title: 'Cre-eight',
    altText: 'A polka-dot number 8 between printed crayons and a jar of brushes',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['8th', 'retro'],
    subjects: ART_STUDIO_RISOGRAPH_SUBJECTS,
    layout: 'standingNumeral',
    age: 8,
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM_AND_COBALT, MINT_AND_MAGENTA],
    wording: { overline: 'Time to cre-eight' },
    sample: { title: 'Maya turns eight' },
  },
  {
    id: 'ten-in-watercolor',
    title: 'Ten in Watercolor',
    altText: 'A large number 10 on a scalloped disc among watercolor splashes',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['10th', 'splatter'],
    subjects: { focalSubjects: PAINT_SPLASHES, fillers: [paintDrops] },
    layout: 'discNumeral',
    age: 10,
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [COTTON_AND_NAVY, BUTTER_AND_MAGENTA],
    wording: { overline: 'A decade of color' },
    sample: { title: 'Nora turns ten' },
  },
]);
