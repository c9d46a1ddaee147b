import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { cloud, hotAirBalloon, moon, rainbow } from '@/artwork/drawings/subjects/sky';
import { glidingSwallow, ribbonKite } from '@/artwork/drawings/subjects/skyBreeze';
import { dozingStar, dozingSun, tinyCloud } from '@/artwork/drawings/subjects/skyFaces';
import { festoonBalloon } from '@/artwork/drawings/subjects/skyFlight';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SKY_THEME: Theme = {
  name: 'Moon and Clouds',
  tags: ['baby', 'stars', 'clouds', 'nursery', 'gender neutral'],
  primarySubject: moon,
  focalSubjects: [hotAirBalloon, rainbow, cloud],
  fillers: [star, sparkle],
  pendants: [moon, cloud, star],
};

export const DAYTIME_SKY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: festoonBalloon,
  focalSubjects: [rainbow, dozingSun, cloud, ribbonKite, glidingSwallow],
  fillers: [tinyCloud, star],
};

export const NIGHT_SKY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [moon, dozingStar, cloud],
  fillers: [star],
};

export const SKY_COLORWAYS = {
  butter: { name: 'Butter', palette: PALETTES.dusk, stock: STOCKS.butter },
  cobalt: { name: 'Cobalt', palette: PALETTES.dusk, stock: STOCKS.cobalt },
  cotton: { name: 'Cotton', palette: PALETTES.dusk, stock: STOCKS.cotton },
  dawnAubergine: { name: 'Aubergine', palette: PALETTES.dawn, stock: STOCKS.aubergine },
  dawnBlush: { name: 'Blush', palette: PALETTES.dawn, stock: STOCKS.blush },
  dawnButter: { name: 'Butter', palette: PALETTES.dawn, stock: STOCKS.butter },
  dawnLilac: { name: 'Lilac', palette: PALETTES.dawn, stock: STOCKS.lilac },
  dawnMintAndTeal: {
    name: 'Mint',
    palette: PALETTES.dawn,
    stock: STOCKS.mint,
    bandStock: STOCKS.teal,
  },
  dawnPeach: { name: 'Peach', palette: PALETTES.dawn, stock: STOCKS.peach },
  dawnSlate: { name: 'Slate', palette: PALETTES.dawn, stock: STOCKS.slate },
  dawnTeal: { name: 'Teal', palette: PALETTES.dawn, stock: STOCKS.teal },
  navy: { name: 'Navy', palette: PALETTES.dusk, stock: STOCKS.navy },
  sky: { name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky },
  skyAndCobalt: {
    name: 'Sky',
    palette: PALETTES.dusk,
    stock: STOCKS.sky,
    bandStock: STOCKS.cobalt,
  },
} satisfies Record<string, Colorway>;
