import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import {
  butteredCorn,
  kebabSkewer,
  mustardHotDog,
  stackedBurger,
} from '@/artwork/drawings/subjects/barbecueFood';
import { kettleGrill } from '@/artwork/drawings/subjects/barbecueGrill';
import {
  condimentBottles,
  lemonadePitcher,
  picnicHamper,
} from '@/artwork/drawings/subjects/barbecuePicnic';
import { cookoutStar, lemonWheel } from '@/artwork/drawings/subjects/barbecueTrim';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const BARBECUE_THEME: Theme = {
  name: 'Barbecue',
  tags: ['barbecue', 'bbq', 'cookout', 'picnic', 'grill', 'summer', 'backyard'],
  primarySubject: kettleGrill,
  focalSubjects: [
    stackedBurger,
    butteredCorn,
    mustardHotDog,
    lemonadePitcher,
    kebabSkewer,
    condimentBottles,
  ],
  fillers: [cookoutStar, lemonWheel],
  groundSubjects: [lemonadePitcher, picnicHamper],
};

export const BARBECUE_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.cookout);

export const BARBECUE_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [stackedBurger, butteredCorn, mustardHotDog, kebabSkewer],
  fillers: [cookoutStar],
  groundSubjects: [stackedBurger, mustardHotDog],
};
