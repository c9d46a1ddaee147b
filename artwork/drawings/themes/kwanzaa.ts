import { flintCorn, harvestPear } from '@/artwork/drawings/subjects/autumnProduce';
import { sevenCandleKinara, unityCup, wovenMkeka } from '@/artwork/drawings/subjects/kwanzaa';
import { sparkle } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const KWANZAA_THEME: Theme = {
  name: 'Kwanzaa',
  tags: ['kinara', 'karamu', 'candles', 'harvest'],
  primarySubject: sevenCandleKinara,
  focalSubjects: [unityCup, flintCorn, wovenMkeka, harvestPear],
  fillers: [sparkle],
  groundSubjects: [unityCup, flintCorn],
};
