import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { scarletHibiscus } from '@/artwork/drawings/subjects/tropicalPlants';
import { palmIsland } from '@/artwork/drawings/subjects/tropicalShore';
import { TROPICAL_COLORWAYS, TROPICAL_THEME } from '@/artwork/drawings/themes/tropical';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(TROPICAL_THEME, [
  {
    id: 'postcard-from-paradise',
    title: 'Postcard from Paradise',
    altText: 'Postage stamps of a painted palm island, pineapple, coconut and hibiscus',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['destination'],
    subjects: { primarySubject: palmIsland },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [TROPICAL_COLORWAYS.cream, TROPICAL_COLORWAYS.blush],
    sample: { location: 'Kauai, Hawaii' },
  },
  {
    id: 'ticket-to-the-tropics',
    title: 'Ticket to the Tropics',
    altText: 'A ticket with a painted flamingo, pineapple and coconut drink',
    occasion: SAVE_THE_DATES.adultBirthday,
    isPremium: true,
    tags: ['flamingo'],
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [TROPICAL_COLORWAYS.blush, TROPICAL_COLORWAYS.creamAndMagenta],
  },
  {
    id: 'palms-at-sunset',
    title: 'Palms at Sunset',
    altText: 'Painted palm trees between a pineapple and a coconut before a large sun',
    occasion: SAVE_THE_DATES.gathering,
    tags: ['reunion'],
    subjects: { primarySubject: palmIsland },
    layout: 'hills',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [TROPICAL_COLORWAYS.peach, TROPICAL_COLORWAYS.skyAndNavy],
    sample: { title: 'Summer Luau' },
  },
  {
    id: 'lanai-portrait',
    title: 'Lanai Portrait',
    altText: 'An arched picture with watercolor hibiscus and monstera at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['destination'],
    subjects: { primarySubject: scarletHibiscus },
    layout: 'archPhoto',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [TROPICAL_COLORWAYS.cotton, TROPICAL_COLORWAYS.mint],
    sample: { location: 'Tulum, Mexico' },
  },
  {
    id: 'monstera-canopy',
    title: 'Monstera Canopy',
    altText: 'Painted monstera leaves and hibiscus around a white arch',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['destination', 'monstera'],
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [TROPICAL_COLORWAYS.navy, TROPICAL_COLORWAYS.blush],
    sample: { location: 'Key West, Florida' },
  },
]);
