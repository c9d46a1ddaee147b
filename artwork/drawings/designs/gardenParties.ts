import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { anemone, rose } from '@/artwork/drawings/subjects/flowers';
import { pomponDahlia, rosebudSprig } from '@/artwork/drawings/subjects/gardenBlooms';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { GARDEN_THEME } from '@/artwork/drawings/themes/garden';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_ON_BLUSH: Colorway = { name: 'Blush', palette: PALETTES.blush, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.dahlia, stock: STOCKS.butter };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.dahlia, stock: STOCKS.cream };
const DAHLIA_ON_BLUSH: Colorway = { name: 'Blush', palette: PALETTES.dahlia, stock: STOCKS.blush };
const LILAC: Colorway = { name: 'Lilac', palette: PALETTES.lavender, stock: STOCKS.lilac };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.blush, stock: STOCKS.navy };
const WHITE: Colorway = { name: 'White', palette: PALETTES.dahlia, stock: STOCKS.cotton };

const ROSEBUDS = {
  focalSubjects: [rose, anemone, pomponDahlia],
  sprigs: [rosebudSprig, eucalyptus, leafSprig],
};
const DAHLIA_STEMS = { focalSubjects: [pomponDahlia, anemone], sprigs: [leafSprig, rosebudSprig] };

export const DESIGNS = createLayeredDesigns(GARDEN_THEME, [
  {
    id: 'the-cutting-garden',
    title: 'The Cutting Garden',
    altText: 'Painted roses, dahlias and rosebuds on tall stems',
    occasion: INVITATIONS.bridalShower,
    tags: ['dahlia'],
    subjects: ROSEBUDS,
    layout: 'tallMeadow',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, NAVY, BUTTER],
    wording: { overline: 'A garden shower' },
  },
  {
    id: 'dahlia-dinner',
    title: 'Dahlia Dinner',
    altText: 'A pattern of risograph dahlias, anemones and rosebuds above a scalloped band',
    occasion: INVITATIONS.adultBirthday,
    tags: ['dahlia'],
    subjects: DAHLIA_STEMS,
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [
      { ...CREAM, bandStock: STOCKS.cobalt },
      { ...DAHLIA_ON_BLUSH, bandStock: STOCKS.magenta },
    ],
    wording: { overline: 'Another year in bloom' },
  },
  {
    id: 'five-among-the-roses',
    title: 'Five Among the Roses',
    altText: 'A large number 5 trimmed with cut-paper roses and anemones',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    layout: 'floralNumeral',
    age: 5,
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BLUSH_ON_BLUSH, LILAC, NAVY],
    wording: { overline: 'A garden party' },
    sample: { title: 'Rosie is five!' },
  },
]);
