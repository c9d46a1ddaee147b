import { sunburst } from '@/artwork/drawings/subjects/backdrops';
import { balloons } from '@/artwork/drawings/subjects/balloons';
import { cake } from '@/artwork/drawings/subjects/cake';
import {
  bunting,
  confetti,
  gift,
  partyHat,
  sparkle,
  star,
  streamer,
} from '@/artwork/drawings/subjects/party';
import {
  confettiPopper,
  paperPinwheel,
  partyCrown,
  sprinkleSlice,
} from '@/artwork/drawings/subjects/partyFavors';
import { partyPinata } from '@/artwork/drawings/subjects/partyPinata';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const PARTY_THEME: Theme = {
  name: 'Cake and Balloons',
  tags: ['party', 'celebration', 'balloons', 'confetti'],
  primarySubject: cake,
  focalSubjects: [balloons, gift, partyHat, streamer],
  fillers: [star, confetti],
  groundSubjects: [gift, partyHat],
  banner: bunting,
  backdrop: sunburst,
};

/** The subjects of the gouache compositions. */
export const PARTY_FAVOR_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: partyPinata,
  focalSubjects: [confettiPopper, gift, partyCrown, sprinkleSlice, paperPinwheel, partyHat],
};

/** A subset that limits the number of foil bitmaps. */
export const PARTY_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [partyHat, confettiPopper, streamer],
  fillers: [star, sparkle],
};
