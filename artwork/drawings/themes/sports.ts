import { confetti, star } from '@/artwork/drawings/subjects/party';
import {
  basketball,
  football,
  pennant,
  soccerBall,
  trophy,
} from '@/artwork/drawings/subjects/sports';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SPORTS_THEME: Theme = {
  name: 'Sports',
  tags: ['sports', 'ball', 'team', 'game', 'kids'],
  primarySubject: trophy,
  focalSubjects: [soccerBall, pennant, basketball, trophy, football],
  fillers: [star, confetti],
  groundSubjects: [soccerBall, basketball],
};
