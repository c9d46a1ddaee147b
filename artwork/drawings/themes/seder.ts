import { vineyardGrapes } from '@/artwork/drawings/subjects/figsAndGrapes';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { waxflower } from '@/artwork/drawings/subjects/peonies';
import { silverLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { kiddushCup, matzahSquare, sederPlate } from '@/artwork/drawings/subjects/seder';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SEDER_THEME: Theme = {
  name: 'Seder Table',
  tags: ['passover', 'pesach', 'jewish', 'matzah'],
  primarySubject: sederPlate,
  focalSubjects: [matzahSquare, kiddushCup, vineyardGrapes],
  fillers: [waxflower],
  sprigs: [oliveBough, silverLeafSprig],
};
