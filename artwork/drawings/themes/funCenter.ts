import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { PARTY_VENUE_PALETTES } from '@/artwork/drawings/palettes/partyVenues';
import { arcadeToken, prizeTickets } from '@/artwork/drawings/subjects/arcadePrizes';
import { toyBrick } from '@/artwork/drawings/subjects/buildingBricks';
import { goKart } from '@/artwork/drawings/subjects/goKarts';
import { laserBlaster } from '@/artwork/drawings/subjects/laserTag';
import { miniGolfWindmill, puttingGreen } from '@/artwork/drawings/subjects/miniGolf';
import { star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const FUN_CENTER_THEME: Theme = {
  name: 'Fun Center',
  tags: ['games', 'play', 'indoor', 'amusement'],
  primarySubject: miniGolfWindmill,
  focalSubjects: [goKart, prizeTickets, puttingGreen, laserBlaster, toyBrick],
  fillers: [star, arcadeToken],
};

export const FUN_CENTER_COLORWAYS = createFestivityColorways(PARTY_VENUE_PALETTES.funCenter);
