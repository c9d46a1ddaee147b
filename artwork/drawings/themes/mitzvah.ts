import { anemone } from '@/artwork/drawings/subjects/flowers';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { waxflower } from '@/artwork/drawings/subjects/peonies';
import { silverLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { crownedPomegranate, torahScroll } from '@/artwork/drawings/subjects/torah';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const MITZVAH_THEME: Theme = {
  name: 'Torah and Pomegranates',
  tags: ['mitzvah', 'jewish', 'star of david', 'synagogue'],
  primarySubject: torahScroll,
  focalSubjects: [crownedPomegranate, anemone, anemone],
  fillers: [waxflower],
  sprigs: [oliveBough, silverLeafSprig],
};
