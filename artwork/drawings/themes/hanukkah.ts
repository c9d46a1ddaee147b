import {
  menorah,
  smallStarOfDavid,
  starOfDavidMedallion,
} from '@/artwork/drawings/subjects/hanukkah';
import { dreidel, oilCruse } from '@/artwork/drawings/subjects/hanukkahKeepsakes';
import { geltCoins, latkePlate, sufganiyah } from '@/artwork/drawings/subjects/hanukkahTreats';
import { sparkle } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HANUKKAH_THEME: Theme = {
  name: 'Hanukkah',
  tags: ['hanukkah', 'chanukah', 'menorah', 'dreidel', 'winter'],
  primarySubject: menorah,
  focalSubjects: [dreidel, sufganiyah, starOfDavidMedallion, geltCoins, oilCruse],
  fillers: [smallStarOfDavid, sparkle],
  groundSubjects: [dreidel, oilCruse, sufganiyah, latkePlate],
};
