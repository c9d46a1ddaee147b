import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import {
  bunnySlippers,
  lashSleepMask,
  sleepyCrescent,
  slumberStar,
  tasselPillow,
} from '@/artwork/drawings/subjects/sleepoverBedding';
import { blanketFort } from '@/artwork/drawings/subjects/sleepoverFort';
import { filmClapper, popcornTub } from '@/artwork/drawings/subjects/sleepoverMovies';
import { nailPolishPair, starryPajamas } from '@/artwork/drawings/subjects/sleepoverPampering';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SLEEPOVER_THEME: Theme = {
  name: 'Sleepover',
  tags: ['sleepover', 'slumber party', 'pajamas', 'movie night', 'popcorn', 'spa'],
  primarySubject: blanketFort,
  focalSubjects: [
    lashSleepMask,
    popcornTub,
    tasselPillow,
    bunnySlippers,
    nailPolishPair,
    starryPajamas,
  ],
  fillers: [sleepyCrescent, slumberStar],
  groundSubjects: [popcornTub, bunnySlippers],
};

export const SLEEPOVER_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.slumberParty);

export const SLEEPOVER_MOVIE_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: popcornTub,
  focalSubjects: [popcornTub, filmClapper],
  fillers: [slumberStar],
  groundSubjects: [filmClapper, tasselPillow],
};

export const SLEEPOVER_PAMPER_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: bunnySlippers,
  focalSubjects: [lashSleepMask, nailPolishPair, bunnySlippers, tasselPillow],
};
