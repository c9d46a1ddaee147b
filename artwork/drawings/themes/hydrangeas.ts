import {
  gingerJar,
  hydrangeaJar,
  porcelainPlate,
  porcelainVase,
} from '@/artwork/drawings/subjects/gingerJars';
import {
  boxwoodSprig,
  hydrangeaFloret,
  hydrangeaLeafSprig,
  lacecapSprig,
  leafyHydrangea,
  mopheadHydrangea,
  snowballHydrangea,
} from '@/artwork/drawings/subjects/hydrangeas';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HYDRANGEAS_THEME: Theme = {
  name: 'Hydrangeas',
  tags: ['hydrangea', 'flowers', 'floral', 'chinoiserie', 'ginger jar', 'coastal'],
  primarySubject: hydrangeaJar,
  focalSubjects: [leafyHydrangea, mopheadHydrangea, snowballHydrangea],
  fillers: [hydrangeaFloret],
  sprigs: [hydrangeaLeafSprig, boxwoodSprig, lacecapSprig],
  groundSubjects: [gingerJar, porcelainVase, porcelainPlate],
};
