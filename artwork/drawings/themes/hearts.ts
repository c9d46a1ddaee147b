import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { chocolateBox, heartPadlock, loveLetter } from '@/artwork/drawings/subjects/heartGifts';
import {
  heartLeafSprig,
  longStemRosebud,
  sweetheartRose,
  tinyPinkHeart,
  tinyRedHeart,
} from '@/artwork/drawings/subjects/heartRoses';
import { cupidHeart, laceHeart } from '@/artwork/drawings/subjects/hearts';
import { kissingLovebirds } from '@/artwork/drawings/subjects/lovebirds';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const HEARTS_THEME: Theme = {
  name: 'Hearts',
  tags: ['hearts', 'love', 'valentine', 'roses', 'romantic', 'lovebirds'],
  primarySubject: kissingLovebirds,
  focalSubjects: [laceHeart, loveLetter, chocolateBox, heartPadlock, cupidHeart, sweetheartRose],
  fillers: [tinyRedHeart, tinyPinkHeart],
  groundSubjects: [loveLetter, chocolateBox],
};

export const HEARTS_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.sweetheart);

export const HEARTS_ROSE_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [sweetheartRose, laceHeart],
  sprigs: [heartLeafSprig, longStemRosebud],
};

export const HEARTS_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: laceHeart,
  focalSubjects: [laceHeart, sweetheartRose],
  fillers: [tinyRedHeart],
  sprigs: [heartLeafSprig],
};

export const HEARTS_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: loveLetter,
  focalSubjects: [loveLetter, cupidHeart, longStemRosebud, heartPadlock],
  fillers: [tinyRedHeart],
};
