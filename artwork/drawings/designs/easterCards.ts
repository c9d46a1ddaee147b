import { CARDS } from '@/artwork/drawings/occasions/cards';
import { HOLIDAY_PALETTES } from '@/artwork/drawings/palettes/holidays';
import { STOCKS } from '@/artwork/drawings/stocks';
import { easterBunny, easterChick } from '@/artwork/drawings/subjects/easterAnimals';
import { daisyEgg, dottedEgg, tulipEgg, zigzagEgg } from '@/artwork/drawings/subjects/easterEggs';
import { daffodilBloom, springFloret } from '@/artwork/drawings/subjects/easterFlowers';
import { EASTER_THEME } from '@/artwork/drawings/themes/easter';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = HOLIDAY_PALETTES.eggDye;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const COTTON = { name: 'Cotton', palette: PALETTE, stock: STOCKS.cotton };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const LILAC = { name: 'Lilac', palette: PALETTE, stock: STOCKS.lilac };
const LILAC_MAGENTA = {
  name: 'Lilac',
  palette: PALETTE,
  stock: STOCKS.lilac,
  bandStock: STOCKS.magenta,
};
const SKY = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(EASTER_THEME, [
  {
    id: 'hoppy-easter',
    title: 'Hoppy Easter',
    altText: 'A painted bunny on top of a pile of decorated eggs',
    occasion: CARDS.easter,
    tags: ['bunny'],
    subjects: { primarySubject: easterBunny },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [SKY, BLUSH],
    wording: { greeting: 'Hoppy Easter!', footer: 'Some bunny loves you' },
  },
  {
    id: 'bunny-mail',
    title: 'Bunny Mail',
    altText: 'A bunny, eggs and daffodils rising from an envelope',
    occasion: CARDS.easter,
    isPremium: true,
    isFeatured: true,
    tags: ['bunny', 'daffodil'],
    subjects: {
      primarySubject: easterBunny,
      focalSubjects: [daffodilBloom, daffodilBloom, zigzagEgg, dottedEgg, tulipEgg, daisyEgg],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY, LILAC_MAGENTA],
    wording: { footer: 'Delivered with a hop and a hug' },
  },
  {
    id: 'good-egg',
    title: 'Good Egg',
    altText: 'A heart filled with a basket, painted eggs and chicks',
    occasion: CARDS.easter,
    tags: ['basket', 'chick'],
    subjects: { focalSubjects: [zigzagEgg, easterChick, daisyEgg, dottedEgg], sprigs: [] },
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [TEAL, LILAC],
    wording: { greeting: 'You’re a Good Egg', footer: 'Happy Easter' },
  },
  {
    id: 'easter-blessings',
    title: 'Easter Blessings',
    altText: 'A watercolor arch of daffodils, eggs and pussy willow',
    occasion: CARDS.easter,
    isPremium: true,
    tags: ['daffodil', 'flowers'],
    subjects: {
      focalSubjects: [daffodilBloom, daisyEgg, daffodilBloom, zigzagEgg],
      fillers: [springFloret],
    },
    layout: 'floralArch',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [COTTON, LILAC],
    wording: { greeting: 'Easter Blessings', footer: 'Wishing you hope and joy' },
  },
  {
    id: 'cheep-cheep-hooray',
    title: 'Cheep Cheep Hooray',
    altText: 'Risograph chicks and eggs around an oval label',
    occasion: CARDS.easter,
    tags: ['chick', 'retro'],
    subjects: {
      focalSubjects: [easterChick, zigzagEgg, daisyEgg],
      sprigs: [],
      fillers: [springFloret],
    },
    layout: 'ovalLabel',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CREAM],
    wording: { greeting: 'Cheep Cheep!', footer: 'Have an egg-cellent Easter' },
  },
]);
