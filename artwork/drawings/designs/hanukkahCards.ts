import { CARDS } from '@/artwork/drawings/occasions/cards';
import { HOLIDAY_PALETTES } from '@/artwork/drawings/palettes/holidays';
import { STOCKS } from '@/artwork/drawings/stocks';
import { oliveBough, starOfDavidMedallion } from '@/artwork/drawings/subjects/hanukkah';
import { dreidel } from '@/artwork/drawings/subjects/hanukkahKeepsakes';
import { oliveDove } from '@/artwork/drawings/subjects/hanukkahTreats';
import { HANUKKAH_THEME } from '@/artwork/drawings/themes/hanukkah';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = HOLIDAY_PALETTES.hanukkahBlue;
const COBALT = { name: 'Cobalt', palette: PALETTE, stock: STOCKS.cobalt };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const SKY_COBALT = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky, bandStock: STOCKS.cobalt };

export const DESIGNS = createLayeredDesigns(HANUKKAH_THEME, [
  {
    id: 'shine-all-eight',
    title: 'Shine All Eight',
    altText: 'A painted menorah on a sunburst between a dreidel and an oil jug',
    occasion: CARDS.hanukkah,
    isFeatured: true,
    tags: ['candles'],
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [NAVY, SKY_COBALT],
    wording: { footer: 'May every night shine brighter' },
    sample: { recipient: 'Bubbe and Zayde' },
  },
  {
    id: 'hanukkah-airmail',
    title: 'Hanukkah Airmail',
    altText: 'Postage stamps of a menorah, a dreidel, an oil jug and a jelly doughnut',
    occasion: CARDS.hanukkah,
    isPremium: true,
    tags: ['stamps'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, NAVY],
    wording: { greeting: 'Chag Sameach', footer: 'Sending light across the miles' },
    sample: { recipient: 'the Cohens' },
  },
  {
    id: 'gilded-olive-wreath',
    title: 'Gilded Olive Wreath',
    altText: 'A gold foil wreath of olive branches, dreidels and Stars of David',
    occasion: CARDS.hanukkah,
    isPremium: true,
    tags: ['wreath', 'elegant'],
    subjects: { sprigs: [oliveBough], focalSubjects: [dreidel] },
    layout: 'wreath',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [NAVY],
    wording: { footer: 'Wishing you peace and light' },
    sample: { recipient: 'Aunt Rivka' },
  },
  {
    id: 'wings-of-peace',
    title: 'Wings of Peace',
    altText: 'Painted doves, olive branches and Stars of David around an arched label',
    occasion: CARDS.hanukkah,
    tags: ['dove'],
    subjects: { sprigs: [oliveBough], focalSubjects: [oliveDove, starOfDavidMedallion, oliveDove] },
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [NAVY, COBALT],
    wording: { greeting: 'Peace and Light', footer: 'Happy Hanukkah' },
    sample: { recipient: 'the Golds' },
  },
]);
