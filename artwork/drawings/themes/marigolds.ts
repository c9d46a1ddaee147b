import { diya, laddooPlatter } from '@/artwork/drawings/subjects/diwaliLamps';
import { festivalPeacock } from '@/artwork/drawings/subjects/diwaliPeacock';
import { blossom } from '@/artwork/drawings/subjects/flowers';
import {
  mangoLeaves,
  marigold,
  marigoldBud,
  pinkLotus,
  yellowMarigold,
} from '@/artwork/drawings/subjects/marigolds';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const MARIGOLDS_THEME: Theme = {
  name: 'Marigolds',
  tags: ['marigold', 'indian', 'flowers', 'desi'],
  primarySubject: festivalPeacock,
  focalSubjects: [marigold, pinkLotus, yellowMarigold],
  fillers: [marigoldBud, blossom],
  sprigs: [mangoLeaves],
  groundSubjects: [diya, laddooPlatter, pinkLotus],
};
