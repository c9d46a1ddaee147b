import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import {
  emberRing,
  emberSpark,
  peonyFirework,
  starFirework,
  willowFirework,
} from '@/artwork/drawings/subjects/fireworks';
import { fringedHorn, stripedSkyrocket } from '@/artwork/drawings/subjects/fireworksFavors';
import { midnightClock } from '@/artwork/drawings/subjects/fireworksMidnight';
import { poppingChampagne, toastingFlutes } from '@/artwork/drawings/subjects/fireworksToasts';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const FIREWORKS_THEME: Theme = {
  name: 'Fireworks',
  tags: ['fireworks', 'champagne', 'midnight', 'countdown', 'nye', 'sparklers'],
  primarySubject: midnightClock,
  focalSubjects: [
    peonyFirework,
    poppingChampagne,
    starFirework,
    toastingFlutes,
    fringedHorn,
    stripedSkyrocket,
  ],
  fillers: [emberSpark, emberRing],
  groundSubjects: [poppingChampagne, toastingFlutes],
};

export const FIREWORKS_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.midnightGala);

export const FIREWORKS_BURST_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [peonyFirework, starFirework, willowFirework],
  fillers: [emberSpark],
};

export const FIREWORKS_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: toastingFlutes,
  focalSubjects: [peonyFirework, toastingFlutes, starFirework, poppingChampagne],
  fillers: [emberSpark],
};

export const FIREWORKS_PAPER_CUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: poppingChampagne,
  focalSubjects: [fringedHorn, stripedSkyrocket, poppingChampagne, toastingFlutes],
  fillers: [emberSpark],
};
