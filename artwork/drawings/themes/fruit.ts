import { citrusSlice } from '@/artwork/drawings/subjects/citrus';
import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { cherries, pineapple, strawberry, watermelon } from '@/artwork/drawings/subjects/fruit';
import {
  blueberryPair,
  blushPeach,
  freckledPear,
  kiwiHalf,
  marketBasket,
  ripeBananas,
} from '@/artwork/drawings/subjects/fruitMarket';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const FRUIT_THEME: Theme = {
  name: 'Summer Fruit',
  tags: ['fruit', 'summer', 'watermelon', 'strawberry', 'cherry'],
  primarySubject: marketBasket,
  focalSubjects: [
    watermelon,
    pineapple,
    strawberry,
    kiwiHalf,
    blushPeach,
    ripeBananas,
    cherries,
    freckledPear,
  ],
  fillers: [blossom, blueberryPair],
  groundSubjects: [pineapple, freckledPear],
};

/** A subset that limits the number of linocut bitmaps. */
export const FRUIT_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: pineapple,
  focalSubjects: [watermelon, pineapple, strawberry, cherries, citrusSlice],
  fillers: [blossom, floret],
  groundSubjects: [watermelon, strawberry],
};

/** The fruit and foliage of the watercolor sprays. */
export const FRUIT_WATERCOLOR_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: strawberry,
  focalSubjects: [blushPeach, strawberry, freckledPear, cherries],
  fillers: [blossom, blueberryPair],
  sprigs: [leafSprig],
};

/** A subset that limits the number of embroidery bitmaps. */
export const FRUIT_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: strawberry,
  focalSubjects: [watermelon, strawberry, cherries],
  fillers: [blossom, floret],
  sprigs: [leafSprig, eucalyptus],
};
