import { CARDS } from '@/artwork/drawings/occasions/cards';
import { ART_STUDIO_PALETTES } from '@/artwork/drawings/palettes/artStudio';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PAINT_SPLASHES } from '@/artwork/drawings/subjects/artPaints';
import { paintersPalette } from '@/artwork/drawings/subjects/artStudio';
import { brushJar, crayonTrio } from '@/artwork/drawings/subjects/artSupplies';
import {
  ART_STUDIO_THEME,
  ART_STUDIO_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/artStudio';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER_AND_TEAL: Colorway = {
  name: 'Butter',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.butter,
  bandStock: STOCKS.teal,
};
const COTTON: Colorway = {
  name: 'Cotton',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.cotton,
};
const NAVY: Colorway = {
  name: 'Navy',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.navy,
};
const NAVY_AND_BLUSH: Colorway = {
  name: 'Navy',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.navy,
  bandStock: STOCKS.blush,
};
const SKY: Colorway = { name: 'Sky', palette: ART_STUDIO_PALETTES.posterPaint, stock: STOCKS.sky };

export const DESIGNS = createLayeredDesigns(ART_STUDIO_THEME, [
  {
    id: 'a-true-original',
    title: 'A True Original',
    altText: 'A painted easel, art supplies and splashes bursting out of an envelope',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['easel', 'envelope'],
    subjects: { focalSubjects: [paintersPalette, crayonTrio, brushJar, ...PAINT_SPLASHES] },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [BUTTER_AND_TEAL, NAVY_AND_BLUSH],
    wording: { greeting: 'Happy Birthday!', footer: 'You’re a true original' },
  },
  {
    id: 'from-the-art',
    title: 'From the Art',
    altText: 'Watercolor palettes, brushes, crayons and paint tubes around an oval',
    occasion: CARDS.thankYou,
    tags: ['palette'],
    subjects: ART_STUDIO_WATERCOLOR_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [COTTON],
    wording: { greeting: 'Thank You', footer: 'from the bottom of my art' },
  },
  {
    id: 'you-color-my-world',
    title: 'You Color My World',
    altText: 'A painted easel inside a border of palettes, crayons, brushes and paints',
    occasion: CARDS.teacher,
    tags: ['easel', 'art teacher'],
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [SKY, NAVY],
    wording: { greeting: 'Thank You, Teacher', footer: 'You make every day brighter' },
  },
]);
