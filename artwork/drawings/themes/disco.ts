import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { discoGlint, groovyDaisy, mirrorBall } from '@/artwork/drawings/subjects/discoBall';
import {
  rollerSkate,
  stageMicrophone,
  starSunglasses,
} from '@/artwork/drawings/subjects/discoFashion';
import { mixtapeCassette, retroBoombox, vinylRecord } from '@/artwork/drawings/subjects/discoMusic';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const DISCO_THEME: Theme = {
  name: 'Disco',
  tags: ['disco', 'dance', 'music', 'retro', 'roller skating', 'karaoke', '70s'],
  primarySubject: mirrorBall,
  focalSubjects: [
    mirrorBall,
    rollerSkate,
    mixtapeCassette,
    vinylRecord,
    starSunglasses,
    stageMicrophone,
  ],
  fillers: [discoGlint, groovyDaisy],
  groundSubjects: [rollerSkate, retroBoombox],
  pendants: [mirrorBall, mirrorBall, discoGlint],
};

export const DISCO_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.discoFever);

export const DISCO_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: rollerSkate,
  focalSubjects: [rollerSkate, mixtapeCassette, vinylRecord],
  fillers: [discoGlint],
  groundSubjects: [mixtapeCassette, vinylRecord],
};

export const DISCO_MIRROR_BALL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [mirrorBall],
  fillers: [discoGlint],
};
