import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { ART_STUDIO_PALETTES } from '@/artwork/drawings/palettes/artStudio';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PAINT_SPLASHES, paintDrops } from '@/artwork/drawings/subjects/artPaints';
import { paintersPalette } from '@/artwork/drawings/subjects/artStudio';
import { brushJar, crayonTrio, roundPaintbrush } from '@/artwork/drawings/subjects/artSupplies';
import {
  ART_STUDIO_RISOGRAPH_SUBJECTS,
  ART_STUDIO_THEME,
  ART_STUDIO_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/artStudio';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = {
  name: 'Blush',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.blush,
};
const BLUSH_AND_TEAL: Colorway = {
  name: 'Blush',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.blush,
  bandStock: STOCKS.teal,
};
const BUTTER: Colorway = {
  name: 'Butter',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.butter,
};
const CHARCOAL: Colorway = {
  name: 'Charcoal',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.charcoal,
};
const COTTON: Colorway = {
  name: 'Cotton',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cotton,
};
const COTTON_AND_MAGENTA: Colorway = {
  name: 'Cotton',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cotton,
  bandStock: STOCKS.magenta,
};
const CREAM: Colorway = {
  name: 'Cream',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cream,
};
const MAGENTA_AND_BLUSH: Colorway = {
  name: 'Magenta',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.magenta,
  bandStock: STOCKS.blush,
};
const NAVY: Colorway = {
  name: 'Navy',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.navy,
};
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: ART_STUDIO_PALETTES.posterPaint, stock: STOCKS.sky };
const SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};
const TEAL_AND_SKY: Colorway = {
  name: 'Teal',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.teal,
  bandStock: STOCKS.sky,
};

export const DESIGNS = createLayeredDesigns(ART_STUDIO_THEME, [
  {
    id: 'fresh-off-the-easel',
    title: 'Fresh off the Easel',
    altText:
      'A painted easel with a rainbow picture, a jar of brushes and a paint can against rays',
    occasion: INVITATIONS.childBirthday,
    isFeatured: true,
    tags: ['easel', 'rainbow'],
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [BLUSH_AND_TEAL, SKY_AND_MAGENTA, NAVY_AND_BUTTER],
    wording: { overline: 'Smocks on, brushes up' },
    sample: { location: 'Little Palette Studio' },
  },
  {
    id: 'splatter-arch',
    title: 'Splatter Arch',
    altText: 'An arch of bright paint splashes',
    occasion: INVITATIONS.childBirthday,
    tags: ['splatter', 'splash'],
    subjects: { focalSubjects: PAINT_SPLASHES, fillers: [paintDrops] },
    layout: 'balloonArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [COTTON, CHARCOAL],
    wording: { overline: 'Dress for a mess' },
  },
  {
    id: 'print-shop-pop',
    title: 'Print Shop Pop',
    altText: 'Bright printed palettes, crayons, brushes and paint tubes around a label',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['retro', 'palette'],
    subjects: ART_STUDIO_RISOGRAPH_SUBJECTS,
    layout: 'notchedLabel',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, SKY],
    wording: { overline: 'Let’s get arty' },
  },
  {
    id: 'wet-paint',
    title: 'Wet Paint',
    altText: 'A painted easel beside a column of palettes, crayons and paint cans',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['easel', 'palette'],
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [NAVY, BLUSH],
    wording: { overline: 'Caution, wet paint' },
  },
  {
    id: 'paint-night-splash',
    title: 'Paint Night Splash',
    altText: 'Watercolor splashes, brushes and palettes falling from the top edge',
    occasion: INVITATIONS.teenBirthday,
    tags: ['splatter', 'paint night'],
    subjects: {
      ...ART_STUDIO_WATERCOLOR_SUBJECTS,
      focalSubjects: [paintersPalette, roundPaintbrush, ...PAINT_SPLASHES],
    },
    layout: 'confetti',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [COTTON_AND_MAGENTA, SKY_AND_NAVY],
    wording: { overline: 'Paint night' },
    sample: { location: 'The Loft Studio' },
  },
  {
    id: 'gallery-opening',
    title: 'Gallery Opening',
    altText: 'A ticket with a painted easel between a jar of brushes and a paint can',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['art show', 'ticket', 'easel'],
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [TEAL_AND_SKY, MAGENTA_AND_BLUSH],
    wording: { overline: 'Admit one art lover' },
    sample: { title: 'Young Artists’ Show', location: 'Linden School Hall' },
  },
  {
    id: 'pencil-us-in',
    title: 'Pencil Us In',
    altText: 'Bright printed crayons and brushes above and below a slanted band',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    tags: ['retro', 'coloring'],
    subjects: {
      ...ART_STUDIO_RISOGRAPH_SUBJECTS,
      focalSubjects: [crayonTrio, brushJar, roundPaintbrush],
    },
    layout: 'patternBands',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [BUTTER, SKY],
  },
]);
