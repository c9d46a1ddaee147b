import { plumFlower } from '@/artwork/drawings/subjects/lanternBlossoms';
import { dumplingSteamer, luckyMandarins } from '@/artwork/drawings/subjects/lanternFeast';
import {
  foldingFan,
  luckyCoin,
  paperLantern,
  redEnvelopes,
} from '@/artwork/drawings/subjects/lanterns';
import { lionDanceHead } from '@/artwork/drawings/subjects/lionDance';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const LANTERNS_THEME: Theme = {
  name: 'Lanterns',
  tags: ['lunar new year', 'chinese new year', 'tet', 'lanterns'],
  primarySubject: lionDanceHead,
  focalSubjects: [paperLantern, luckyMandarins, foldingFan, redEnvelopes],
  fillers: [plumFlower, luckyCoin],
  pendants: [paperLantern, paperLantern, plumFlower],
  groundSubjects: [luckyMandarins, dumplingSteamer, redEnvelopes],
};
