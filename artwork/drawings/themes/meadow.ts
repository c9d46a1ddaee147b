import { anemone, floret } from '@/artwork/drawings/subjects/flowers';
import { butterfly, daisy, ladybird, tulip } from '@/artwork/drawings/subjects/meadow';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const MEADOW_THEME: Theme = {
  name: 'Meadow',
  tags: ['garden', 'flowers', 'spring', 'nature'],
  primarySubject: butterfly,
  focalSubjects: [daisy, butterfly, anemone],
  fillers: [floret, ladybird],
  sprigs: [leafSprig, tulip, eucalyptus],
};
