import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { roseTeacup, roseTeapot, teacupStack } from '@/artwork/drawings/subjects/teaChina';
import {
  creamerPosy,
  looseTeaLeaf,
  teaLeafSprig,
  teaRose,
  teaViolet,
} from '@/artwork/drawings/subjects/teaPosies';
import { macaronStack } from '@/artwork/drawings/subjects/teaTreats';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const TEA_PARTY_THEME: Theme = {
  name: 'Tea Party',
  tags: ['tea party', 'teapot', 'teacup', 'afternoon tea', 'macarons', 'vintage'],
  primarySubject: roseTeapot,
  focalSubjects: [roseTeacup, roseTeapot, macaronStack, creamerPosy, teacupStack],
  fillers: [teaViolet, looseTeaLeaf],
  groundSubjects: [roseTeacup, creamerPosy],
};

export const TEA_PARTY_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.boneChina);

export const TEA_PARTY_FLORAL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [teaRose, roseTeacup],
  sprigs: [teaLeafSprig],
};

export const TEA_PARTY_WATERCOLOUR_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [roseTeapot, roseTeacup, creamerPosy, macaronStack],
};

export const TEA_PARTY_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: roseTeacup,
  focalSubjects: [roseTeacup, teaRose],
  fillers: [teaViolet],
  sprigs: [teaLeafSprig],
};
