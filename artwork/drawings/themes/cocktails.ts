import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import {
  champagneTower,
  cocktailShaker,
  cutGlassTumbler,
  wineAndGlass,
} from '@/artwork/drawings/subjects/cocktailBar';
import { fizzBubbles, olivePick, orangeWheel } from '@/artwork/drawings/subjects/cocktailGarnishes';
import { oliveMartini, orangeSpritz, pinkCoupe } from '@/artwork/drawings/subjects/cocktailGlasses';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const COCKTAILS_THEME: Theme = {
  name: 'Cocktails',
  tags: ['cocktails', 'drinks', 'champagne', 'wine', 'happy hour', 'martini'],
  primarySubject: champagneTower,
  focalSubjects: [
    pinkCoupe,
    orangeSpritz,
    oliveMartini,
    cutGlassTumbler,
    cocktailShaker,
    olivePick,
  ],
  fillers: [orangeWheel, fizzBubbles],
  groundSubjects: [
    orangeSpritz,
    oliveMartini,
    cocktailShaker,
    pinkCoupe,
    wineAndGlass,
    cutGlassTumbler,
  ],
};

export const COCKTAILS_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.aperitivo);

export const COCKTAILS_STEMWARE_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [pinkCoupe, orangeSpritz, oliveMartini],
  groundSubjects: [pinkCoupe, orangeSpritz, oliveMartini],
};

export const COCKTAILS_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [pinkCoupe, cocktailShaker, oliveMartini],
  fillers: [fizzBubbles],
};
