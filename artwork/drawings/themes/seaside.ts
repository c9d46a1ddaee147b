import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { beachBall, fish, sailboat, starfish, whale } from '@/artwork/drawings/subjects/seaside';
import { flaggedSandcastle, stripedLighthouse } from '@/artwork/drawings/subjects/seasideLandmarks';
import {
  cockleShell,
  lifeBuoy,
  sandPail,
  shoreCrab,
} from '@/artwork/drawings/subjects/seasideShore';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SEASIDE_THEME: Theme = {
  name: 'Seaside',
  tags: ['sea', 'ocean', 'beach', 'nautical', 'water', 'summer'],
  primarySubject: flaggedSandcastle,
  focalSubjects: [shoreCrab, sailboat, beachBall, whale, sandPail, lifeBuoy],
  fillers: [starfish, cockleShell],
  groundSubjects: [sandPail, shoreCrab],
};

/** A subset that limits the number of linocut bitmaps. */
export const SEASIDE_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: stripedLighthouse,
  focalSubjects: [whale, lifeBuoy, fish, shoreCrab],
  groundSubjects: [whale, lifeBuoy],
};

/** A subset that limits the number of cut-paper bitmaps. */
export const SEASIDE_PAPER_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: sailboat,
  focalSubjects: [fish, starfish],
  fillers: [star, sparkle],
  groundSubjects: [whale, beachBall],
};

/** A subset that limits the number of watercolor bitmaps. */
export const SEASIDE_WATERCOLOR_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: sailboat,
  focalSubjects: [whale, sailboat, shoreCrab, fish],
};
