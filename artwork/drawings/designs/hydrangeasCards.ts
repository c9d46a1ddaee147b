import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { gingerJar } from '@/artwork/drawings/subjects/gingerJars';
import {
  hydrangeaLeafSprig,
  lacecapSprig,
  leafyHydrangea,
} from '@/artwork/drawings/subjects/hydrangeas';
import { HYDRANGEAS_THEME } from '@/artwork/drawings/themes/hydrangeas';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PINK_MOPHEAD_ON_BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.pinkMophead,
  stock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.porcelainBlue, stock: STOCKS.sky };
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.cotton,
};

const JARS = {
  focalSubjects: [gingerJar, leafyHydrangea],
  sprigs: [hydrangeaLeafSprig, lacecapSprig],
};

export const DESIGNS = createLayeredDesigns(HYDRANGEAS_THEME, [
  {
    id: 'porcelain-thanks',
    title: 'Porcelain Thanks',
    altText: 'A pattern of block-printed ginger jars and hydrangeas above a scalloped band',
    occasion: CARDS.thankYou,
    isPremium: true,
    subjects: JARS,
    layout: 'halfPattern',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [{ ...SKY, bandStock: STOCKS.navy }],
    wording: { greeting: 'With Gratitude', footer: 'for your thoughtful ways' },
  },
  {
    id: 'bedside-blooms',
    title: 'Bedside Blooms',
    altText: 'Painted hydrangeas on tall stems',
    occasion: CARDS.getWell,
    isPremium: true,
    layout: 'tallMeadow',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PINK_MOPHEAD_ON_BUTTER],
    wording: { greeting: 'Get Well Soon', footer: 'A little better every day' },
  },
  {
    id: 'blue-remembrance',
    title: 'Blue Remembrance',
    altText: 'Watercolor hydrangeas climbing both sides',
    occasion: CARDS.sympathy,
    layout: 'twinVines',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE],
    wording: { greeting: 'In Loving Memory', footer: 'Our hearts are with you' },
  },
]);
