import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { strawberry } from '@/artwork/drawings/subjects/fruit';
import {
  blushPeach,
  freckledPear,
  kiwiHalf,
  ripeBananas,
} from '@/artwork/drawings/subjects/fruitMarket';
import { FRUIT_THEME, FRUIT_WATERCOLOR_SUBJECTS } from '@/artwork/drawings/themes/fruit';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.strawberry, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter };
const COTTON_AND_GRASS: Colorway = {
  name: 'Cotton',
  palette: PALETTES.strawberry,
  stock: STOCKS.cotton,
  bandStock: STOCKS.grass,
};
const FOREST: Colorway = { name: 'Forest', palette: PALETTES.strawberry, stock: STOCKS.forest };
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.strawberry, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(FRUIT_THEME, [
  {
    id: 'time-to-go-bananas',
    title: 'Time to Go Bananas',
    altText: 'Painted bananas, kiwi and strawberries above and below a slanted band',
    occasion: CARDS.childBirthday,
    tags: ['banana', 'kiwi'],
    subjects: { focalSubjects: [ripeBananas, kiwiHalf, strawberry] },
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [TEAL, BLUSH],
    wording: { greeting: 'Go Bananas!', footer: 'It’s your birthday' },
  },
  {
    id: 'basketful-of-thanks',
    title: 'Basketful of Thanks',
    altText: 'A painted fruit basket inside a border of summer fruit',
    occasion: CARDS.thankYou,
    tags: ['basket', 'peach'],
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [FOREST, BUTTER],
    wording: { greeting: 'Thanks a Bunch', footer: 'I really a-peach-iate you' },
  },
  {
    id: 'teacher-beyond-com-pear',
    title: 'Teacher Beyond Com-pear',
    altText: 'A garland of watercolor pears, peaches and trailing leaves',
    occasion: CARDS.teacher,
    isPremium: true,
    tags: ['pear', 'garland'],
    subjects: {
      ...FRUIT_WATERCOLOR_SUBJECTS,
      focalSubjects: [freckledPear, blushPeach, strawberry],
    },
    layout: 'topGarland',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [COTTON_AND_GRASS],
    wording: { greeting: 'Beyond Com-pear', footer: 'Thank you for a fruitful year' },
  },
]);
