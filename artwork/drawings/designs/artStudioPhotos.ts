import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { ART_STUDIO_PALETTES } from '@/artwork/drawings/palettes/artStudio';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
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
const BUTTER: Colorway = {
  name: 'Butter',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: ART_STUDIO_PALETTES.posterPaint, stock: STOCKS.sky };
const TEAL: Colorway = {
  name: 'Teal',
  palette: ART_STUDIO_PALETTES.posterPaint,
  stock: STOCKS.teal,
};

export const DESIGNS = createLayeredDesigns(ART_STUDIO_THEME, [
  {
    id: 'portrait-of-the-artist',
    title: 'Portrait of the Artist',
    altText: 'A taped instant picture on a pattern of painted palettes, crayons and brushes',
    occasion: INVITATIONS.childBirthday,
    tags: ['palette'],
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BUTTER, TEAL],
    wording: { overline: 'Meet the artist' },
  },
  {
    id: 'our-little-masterpiece',
    title: 'Our Little Masterpiece',
    altText: 'A picture in a scalloped frame on gingham, with a watercolor palette and brushes',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['gingham', 'palette'],
    subjects: ART_STUDIO_WATERCOLOR_SUBJECTS,
    layout: 'scallopPhoto',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY, BLUSH],
    wording: { overline: 'Our little masterpiece' },
  },
]);
