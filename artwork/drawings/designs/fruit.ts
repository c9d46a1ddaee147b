import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { citrusSlice } from '@/artwork/drawings/subjects/citrus';
import { cherries, strawberry, watermelon } from '@/artwork/drawings/subjects/fruit';
import { blueberryPair, kiwiHalf, ripeBananas } from '@/artwork/drawings/subjects/fruitMarket';
import {
  FRUIT_EMBROIDERY_SUBJECTS,
  FRUIT_LINOCUT_SUBJECTS,
  FRUIT_THEME,
  FRUIT_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/fruit';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.strawberry, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter };
const COTTON: Colorway = { name: 'Cotton', palette: PALETTES.strawberry, stock: STOCKS.cotton };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.strawberry, stock: STOCKS.cream };
const DENIM: Colorway = { name: 'Denim', palette: PALETTES.strawberry, stock: STOCKS.denim };
const GRASS: Colorway = { name: 'Grass', palette: PALETTES.strawberry, stock: STOCKS.grass };
const GRASS_BAND: Colorway = {
  name: 'Green',
  palette: PALETTES.strawberry,
  stock: STOCKS.mint,
  bandStock: STOCKS.grass,
};
const LINEN: Colorway = { name: 'Linen', palette: PALETTES.strawberry, stock: STOCKS.linen };
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.strawberry,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.strawberry, stock: STOCKS.sky };
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.strawberry, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(FRUIT_THEME, [
  {
    id: 'tutti-frutti',
    title: 'Tutti Frutti',
    altText: 'Painted watermelon, pineapples, cherries and strawberries',
    occasion: INVITATIONS.childBirthday,
    tags: ['watermelon', 'pineapple', 'tropical', 'kids'],
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Pink', palette: PALETTES.strawberry, stock: STOCKS.blush, bandStock: STOCKS.grass },
      NAVY_AND_BUTTER,
    ],
    wording: { overline: 'Sweet and juicy', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Leilani is two!',
      startsAt: '2027-08-14T11:00',
      location: 'Sunset Beach Park',
      host: 'Malia',
    },
  },
  {
    id: 'picnic-blanket',
    title: 'Picnic Blanket',
    altText: 'Block-printed summer fruit around a white oval',
    occasion: INVITATIONS.gathering,
    tags: ['picnic', 'barbecue', 'bbq', 'block party', 'potluck'],
    subjects: FRUIT_LINOCUT_SUBJECTS,
    layout: 'ovalLabel',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter }, SKY],
    wording: { overline: 'Bring a blanket', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Summer Picnic',
      startsAt: '2027-07-24T12:00',
      location: 'Riverside Green',
      host: 'Tess',
    },
  },
  {
    id: 'roadside-fruit-stand',
    title: 'Roadside Fruit Stand',
    altText: 'A painted basket of fruit, a pineapple and a pear under a striped awning',
    occasion: INVITATIONS.childBirthday,
    tags: ['farmers market', 'basket'],
    layout: 'shopfront',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [GRASS_BAND],
    wording: { overline: 'Freshly picked fun' },
  },
  {
    id: 'fruit-salad-pile-up',
    title: 'Fruit Salad Pile-Up',
    altText: 'A block-printed pineapple on a pile of watermelon, citrus and strawberries',
    occasion: INVITATIONS.childBirthday,
    tags: ['pineapple', 'tropical'],
    subjects: { ...FRUIT_LINOCUT_SUBJECTS, focalSubjects: [watermelon, citrusSlice, strawberry] },
    layout: 'heap',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, TEAL],
    wording: { overline: 'A juicy celebration' },
  },
  {
    id: 'smoothie-squares',
    title: 'Smoothie Squares',
    altText: 'A patchwork of painted watermelon, kiwi, peaches, bananas and pears',
    occasion: INVITATIONS.childBirthday,
    tags: ['kiwi', 'banana', 'peach'],
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CREAM],
    wording: { overline: 'Join the bunch' },
  },
  {
    id: 'cherry-stitch-garland',
    title: 'Cherry Stitch Garland',
    altText: 'An embroidered wreath of watermelon, strawberries, cherries and leaves',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['wreath'],
    subjects: FRUIT_EMBROIDERY_SUBJECTS,
    layout: 'wreath',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [LINEN, DENIM],
    wording: { overline: 'Sweet as can be' },
  },
  {
    id: 'pick-of-the-bunch',
    title: 'Pick of the Bunch',
    altText: 'A picture in a scalloped frame on gingham, with painted fruit at its corners',
    occasion: INVITATIONS.childBirthday,
    tags: ['gingham', 'pineapple'],
    layout: 'scallopPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [BUTTER, SKY],
    wording: { overline: 'The pick of the bunch' },
  },
  {
    id: 'peachy-little-portrait',
    title: 'Peachy Little Portrait',
    altText: 'An arched picture with watercolor peaches, pears and leaves at two corners',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['peach', 'arch'],
    subjects: FRUIT_WATERCOLOR_SUBJECTS,
    layout: 'archPhoto',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [COTTON, SKY],
    wording: { overline: 'One sweet peach' },
  },
  {
    id: 'almost-ripe',
    title: 'Almost Ripe',
    altText: 'Two watercolor vines of peaches, pears, strawberries and cherries',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    tags: ['peach', 'pear', 'vines'],
    subjects: FRUIT_WATERCOLOR_SUBJECTS,
    layout: 'twinVines',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [COTTON, BLUSH],
    wording: { overline: 'A little sweetie is on the way' },
  },
  {
    id: 'juice-bar-pop',
    title: 'Juice Bar Pop',
    altText: 'Bright printed watermelon, bananas and cherries around a notched label',
    occasion: INVITATIONS.teenBirthday,
    tags: ['retro', 'banana'],
    subjects: { focalSubjects: [watermelon, ripeBananas, cherries], fillers: [blueberryPair] },
    layout: 'notchedLabel',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, SKY],
    wording: { overline: 'Smoothies and sunshine' },
  },
  {
    id: 'ripe-for-a-party',
    title: 'Ripe for a Party',
    altText: 'Postage stamps of a painted fruit basket, kiwi, cherries and bananas',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['stamps', 'basket'],
    subjects: { groundSubjects: [kiwiHalf, cherries, ripeBananas] },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CREAM, GRASS],
  },
  {
    id: 'first-fruits',
    title: 'First Fruits',
    altText: 'Watercolor peaches, strawberries and pears at two corners of a thin frame',
    occasion: SAVE_THE_DATES.firstBirthday,
    isPremium: true,
    tags: ['peach', 'pear'],
    subjects: FRUIT_WATERCOLOR_SUBJECTS,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [COTTON, SKY],
  },
]);
