import {
  sakuraBranch,
  sakuraBudTwig,
  sakuraCluster,
  sakuraFlower,
  sakuraPetal,
  saucerMagnolia,
} from '@/artwork/drawings/subjects/cherryBlossom';
import { blossomFan, craneAndBlossoms } from '@/artwork/drawings/subjects/cranesAndFans';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const CHERRY_BLOSSOM_THEME: Theme = {
  name: 'Cherry Blossom',
  tags: ['cherry blossom', 'sakura', 'crane', 'magnolia', 'floral', 'spring', 'japanese'],
  primarySubject: craneAndBlossoms,
  focalSubjects: [sakuraCluster],
  fillers: [sakuraFlower, sakuraPetal],
  sprigs: [sakuraBranch, sakuraBudTwig, sakuraBranch],
  groundSubjects: [blossomFan, saucerMagnolia],
};
