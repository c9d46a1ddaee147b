import {
  arabesqueSprig,
  dallahPot,
  damaskRosette,
  dateBowl,
} from '@/artwork/drawings/subjects/crescentGardens';
import { ornateCrescent } from '@/artwork/drawings/subjects/crescentMoon';
import {
  eightPointStar,
  fanousLantern,
  roundFanous,
  smallCrescent,
  starTile,
} from '@/artwork/drawings/subjects/crescents';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const CRESCENTS_THEME: Theme = {
  name: 'Crescents',
  tags: ['eid', 'eid mubarak', 'crescent', 'fanous', 'muslim'],
  primarySubject: ornateCrescent,
  focalSubjects: [fanousLantern, starTile, roundFanous, damaskRosette],
  fillers: [eightPointStar, smallCrescent],
  sprigs: [arabesqueSprig],
  pendants: [fanousLantern, roundFanous, eightPointStar],
  groundSubjects: [dateBowl, dallahPot, fanousLantern],
};
