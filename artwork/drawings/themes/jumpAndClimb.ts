import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { PARTY_VENUE_PALETTES } from '@/artwork/drawings/palettes/partyVenues';
import { bounceHouse } from '@/artwork/drawings/subjects/bounceHouse';
import { jumpingBoy, jumpingGirl } from '@/artwork/drawings/subjects/jumpingChildren';
import { bunting, star } from '@/artwork/drawings/subjects/party';
import {
  foamCube,
  foamCubePile,
  gripSocks,
  parkTrampoline,
} from '@/artwork/drawings/subjects/trampolinePark';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const JUMP_AND_CLIMB_THEME: Theme = {
  name: 'Jump and Climb',
  tags: ['gym', 'active', 'indoor playground', 'adventure park'],
  primarySubject: bounceHouse,
  focalSubjects: [jumpingGirl, parkTrampoline, jumpingBoy, gripSocks, foamCubePile],
  fillers: [star, foamCube],
  groundSubjects: [foamCubePile, gripSocks],
  banner: bunting,
};

export const JUMP_AND_CLIMB_COLORWAYS = createFestivityColorways(PARTY_VENUE_PALETTES.jumpPark);
