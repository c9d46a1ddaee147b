import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import { steamEngine } from '@/artwork/drawings/subjects/vehiclesTrack';
import { VEHICLES_PAPER_SUBJECTS, VEHICLES_THEME } from '@/artwork/drawings/themes/vehicles';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CREAM: Colorway = { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream };
const MINT_AND_CORAL: Colorway = {
  name: 'Mint',
  palette: PALETTES.crayon,
  stock: STOCKS.mint,
  bandStock: STOCKS.coral,
};
const PEACH_AND_COBALT: Colorway = {
  name: 'Peach',
  palette: PALETTES.crayon,
  stock: STOCKS.peach,
  bandStock: STOCKS.cobalt,
};
const SKY_AND_GRASS: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.grass,
};

export const DESIGNS = createLayeredDesigns(VEHICLES_THEME, [
  {
    id: 'wheelie-great-day',
    title: 'Wheelie Great Day',
    altText: 'A patchwork of painted buses, planes, trains and tractors',
    occasion: CARDS.childBirthday,
    tags: ['train', 'plane'],
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CREAM],
    wording: { greeting: 'Happy Birthday!', footer: 'Have a wheelie great day' },
  },
  {
    id: 'full-steam-birthday',
    title: 'Full Steam Birthday',
    altText: 'A painted steam engine, a car and a tractor on hills before a large sun',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['train', 'tractor'],
    subjects: { primarySubject: steamEngine, fillers: [star] },
    layout: 'hills',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY_AND_GRASS, PEACH_AND_COBALT],
    wording: { greeting: 'Happy Birthday!', footer: 'Full steam ahead' },
  },
  {
    id: 'truckloads-of-thanks',
    title: 'Truckloads of Thanks',
    altText: 'Cut-paper fire trucks, buses, cars and tractors above a scalloped band',
    occasion: CARDS.thankYou,
    isPremium: true,
    tags: ['fire truck', 'bus'],
    subjects: VEHICLES_PAPER_SUBJECTS,
    layout: 'halfPattern',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [MINT_AND_CORAL],
    wording: { greeting: 'Truckloads of Thanks', footer: 'You went the extra mile' },
  },
]);
