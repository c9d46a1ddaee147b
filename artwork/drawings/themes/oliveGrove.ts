import { figCluster, halvedFig, vineyardGrapes } from '@/artwork/drawings/subjects/figsAndGrapes';
import {
  fruitingOliveSprig,
  lavenderBunch,
  oliveAmphora,
  oliveBlossom,
  oliveLeafSprig,
} from '@/artwork/drawings/subjects/oliveGrove';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const OLIVE_GROVE_THEME: Theme = {
  name: 'Olive Grove',
  tags: ['olive', 'fig', 'lavender', 'vineyard', 'tuscan', 'greenery', 'mediterranean'],
  primarySubject: oliveAmphora,
  focalSubjects: [figCluster, vineyardGrapes, halvedFig],
  fillers: [oliveBlossom],
  sprigs: [fruitingOliveSprig, lavenderBunch, oliveLeafSprig],
};
