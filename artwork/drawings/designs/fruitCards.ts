import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cherries, strawberry, watermelon } from '@/artwork/drawings/subjects/fruit';
import {
  blushPeach,
  freckledPear,
  kiwiHalf,
  ripeBananas,
} from '@/artwork/drawings/subjects/fruitMarket';
import {
  FRUIT_EMBROIDERY_SUBJECTS,
  FRUIT_THEME,
  FRUIT_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/fruit';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.strawberry, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter };
const BUTTER_AND_CRIMSON: Colorway = {
  name: 'Butter',
  palette: PALETTES.strawberry,
  stock: STOCKS.butter,
  bandStock: STOCKS.crimson,
};
const COTTON_AND_GRASS: Colorway = {
  name: 'Cotton',
  palette: PALETTES.strawberry,
  stock: STOCKS.cotton,
  bandStock: STOCKS.grass,
};
const DENIM: Colorway = { name: 'Denim', palette: PALETTES.strawberry, stock: STOCKS.denim };
const FOREST: Colorway = { name: 'Forest', palette: PALETTES.strawberry, stock: STOCKS.forest };
const LINEN: Colorway = { name: 'Linen', palette: PALETTES.strawberry, stock: STOCKS.linen };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.strawberry, stock: STOCKS.navy };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.strawberry, stock: STOCKS.sky };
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
    colorways: [TEAL, BLUSH, NAVY],
    wording: { greeting: 'Go Bananas!', footer: 'It’s your birthday' },
  },
  {
    id: 'cherry-happy-birthday',
    title: 'Cherry Happy Birthday',
    altText: 'A symmetric frame of embroidered cherries, watermelon and strawberries',
    occasion: CARDS.childBirthday,
    isPremium: true,
    subjects: { ...FRUIT_EMBROIDERY_SUBJECTS, focalSubjects: [watermelon, cherries, strawberry] },
    layout: 'mirrorFrame',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [LINEN, DENIM],
    wording: { greeting: 'Happy Birthday', footer: 'Have a cherry good day' },
  },
  {
    id: 'basketful-of-thanks',
    title: 'Basketful of Thanks',
    altText: 'A painted fruit basket inside a border of summer fruit',
    occasion: CARDS.thankYou,
    isFeatured: true,
    tags: ['basket', 'peach'],
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BUTTER, FOREST, SKY],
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
    colorways: [COTTON_AND_GRASS, BUTTER_AND_CRIMSON],
    wording: { greeting: 'Beyond Com-pear', footer: 'Thank you for a fruitful year' },
  },
]);
