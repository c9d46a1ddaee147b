import {
  drippingPaintPot,
  PAINT_SPLASHES,
  paintDrops,
  paintTube,
} from '@/artwork/drawings/subjects/artPaints';
import { paintersPalette, rainbowEasel } from '@/artwork/drawings/subjects/artStudio';
import { brushJar, crayonTrio, roundPaintbrush } from '@/artwork/drawings/subjects/artSupplies';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const ART_STUDIO_THEME: Theme = {
  name: 'Art Studio',
  tags: ['art', 'paint', 'painting', 'craft', 'crayons', 'artist', 'kids'],
  primarySubject: rainbowEasel,
  focalSubjects: [
    paintersPalette,
    crayonTrio,
    paintTube,
    brushJar,
    drippingPaintPot,
    roundPaintbrush,
  ],
  fillers: [paintDrops, ...PAINT_SPLASHES],
  groundSubjects: [brushJar, drippingPaintPot],
};

/** A subset that limits the number of risograph bitmaps. */
export const ART_STUDIO_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: brushJar,
  focalSubjects: [paintersPalette, crayonTrio, paintTube, brushJar, roundPaintbrush],
  fillers: [paintDrops],
  groundSubjects: [crayonTrio, paintTube],
};

/** A subset that limits the number of watercolor bitmaps. */
export const ART_STUDIO_WATERCOLOR_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: paintersPalette,
  focalSubjects: [paintersPalette, brushJar, paintTube, crayonTrio, roundPaintbrush],
  groundSubjects: [brushJar, crayonTrio],
};
