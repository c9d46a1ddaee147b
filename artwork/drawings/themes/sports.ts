import { confetti, star } from '@/artwork/drawings/subjects/party';
import {
  basketball,
  football,
  pennant,
  soccerBall,
  trophy,
} from '@/artwork/drawings/subjects/sports';
import { courtRacket, stitchedBaseball } from '@/artwork/drawings/subjects/sportsEquipment';
import { highTopSneaker, teamJersey, winnerMedal } from '@/artwork/drawings/subjects/sportsKit';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SPORTS_THEME: Theme = {
  name: 'Sports',
  tags: ['sports', 'ball', 'team', 'game', 'kids'],
  primarySubject: trophy,
  focalSubjects: [
    soccerBall,
    teamJersey,
    basketball,
    highTopSneaker,
    courtRacket,
    football,
    winnerMedal,
    stitchedBaseball,
  ],
  fillers: [star, confetti],
  groundSubjects: [soccerBall, basketball],
};

/** A subset that limits the number of linocut bitmaps. */
export const SPORTS_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [soccerBall, pennant, basketball, highTopSneaker, football, stitchedBaseball],
};

/** A subset that limits the number of embroidery bitmaps. */
export const SPORTS_EMBROIDERY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [teamJersey, stitchedBaseball, winnerMedal],
  fillers: [star],
  pendants: [teamJersey, winnerMedal],
};
