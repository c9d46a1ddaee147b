import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  bib,
  bodysuit,
  cardigan,
  dungarees,
  heart,
  socks,
} from '@/artwork/drawings/subjects/nursery';
import { rockingPony } from '@/artwork/drawings/subjects/nurseryRockingHorse';
import { bowTieTeddy, heirloomPram } from '@/artwork/drawings/subjects/nurseryTeddy';
import {
  milkBottle,
  nurseryButton,
  pictureBlocks,
  ribbonRattle,
  stackingRings,
} from '@/artwork/drawings/subjects/nurseryToys';
import { star } from '@/artwork/drawings/subjects/party';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const NURSERY_THEME: Theme = {
  name: 'Nursery',
  tags: ['baby', 'nursery', 'teddy bear', 'toys', 'sprinkle'],
  primarySubject: heirloomPram,
  focalSubjects: [bowTieTeddy, ribbonRattle, pictureBlocks, milkBottle, stackingRings],
  fillers: [heart, star],
  pendants: [socks, bodysuit, cardigan, bib, dungarees, bodysuit],
  groundSubjects: [
    pictureBlocks,
    stackingRings,
    bowTieTeddy,
    milkBottle,
    rockingPony,
    ribbonRattle,
  ],
};

export const ROCKING_HORSE_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: rockingPony,
  groundSubjects: [bowTieTeddy, pictureBlocks, stackingRings],
};

/** A subset that limits the number of embroidery bitmaps. */
export const NURSERY_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [bowTieTeddy, ribbonRattle],
  fillers: [heart, nurseryButton],
};

export const NURSERY_COLORWAYS = {
  blush: { name: 'Blush', palette: PALETTES.dawn, stock: STOCKS.blush },
  butter: { name: 'Butter', palette: PALETTES.dawn, stock: STOCKS.butter },
  creamAndTerracotta: {
    name: 'Cream',
    palette: PALETTES.dawn,
    stock: STOCKS.cream,
    bandStock: STOCKS.terracotta,
  },
  denim: { name: 'Denim', palette: PALETTES.dawn, stock: STOCKS.denim },
  duskButter: { name: 'Butter', palette: PALETTES.dusk, stock: STOCKS.butter },
  duskCream: { name: 'Cream', palette: PALETTES.dusk, stock: STOCKS.cream },
  duskNavy: { name: 'Navy', palette: PALETTES.dusk, stock: STOCKS.navy },
  duskSky: { name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky },
  duskSkyAndCobalt: {
    name: 'Sky',
    palette: PALETTES.dusk,
    stock: STOCKS.sky,
    bandStock: STOCKS.cobalt,
  },
  linen: { name: 'Linen', palette: PALETTES.dawn, stock: STOCKS.linen },
  mint: { name: 'Mint', palette: PALETTES.dawn, stock: STOCKS.mint },
  mintAndTeal: { name: 'Mint', palette: PALETTES.dawn, stock: STOCKS.mint, bandStock: STOCKS.teal },
  peachAndTeal: {
    name: 'Peach',
    palette: PALETTES.dawn,
    stock: STOCKS.peach,
    bandStock: STOCKS.teal,
  },
} satisfies Record<string, Colorway>;
