import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { PARTY_VENUE_PALETTES } from '@/artwork/drawings/palettes/partyVenues';
import { bowlingBag, bowlingShirt, bowlingShoe } from '@/artwork/drawings/subjects/bowlingApparel';
import {
  bowlingBall,
  bowlingPin,
  pinsAndBall,
  spareBowlingBall,
} from '@/artwork/drawings/subjects/bowlingEquipment';
import { bowlingStrike, retroStarburst } from '@/artwork/drawings/subjects/bowlingScenes';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const BOWLING_THEME: Theme = {
  name: 'Bowling',
  tags: ['bowling alley', 'pins', 'strike', 'tenpin'],
  primarySubject: bowlingStrike,
  focalSubjects: [bowlingPin, bowlingBall, bowlingShoe, bowlingShirt, pinsAndBall, bowlingBag],
  fillers: [retroStarburst, spareBowlingBall],
  groundSubjects: [bowlingBag, bowlingShoe],
};

export const BOWLING_COLORWAYS = createFestivityColorways(PARTY_VENUE_PALETTES.retroLanes);
