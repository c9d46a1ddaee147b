import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { arcadeCabinet, arcadeJoystick } from '@/artwork/drawings/subjects/gamingArcade';
import {
  gameController,
  gamingHeadset,
  pocketConsole,
} from '@/artwork/drawings/subjects/gamingGear';
import {
  pixelGem,
  pixelHeart,
  pixelSparkle,
  pixelTrophy,
} from '@/artwork/drawings/subjects/gamingPixels';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const GAMING_THEME: Theme = {
  name: 'Video Games',
  tags: ['gaming', 'video games', 'gamer', 'arcade', 'controller', 'pixel'],
  primarySubject: arcadeCabinet,
  focalSubjects: [
    gameController,
    pixelHeart,
    gamingHeadset,
    pocketConsole,
    arcadeJoystick,
    pixelTrophy,
  ],
  fillers: [pixelSparkle, pixelGem],
  groundSubjects: [arcadeJoystick, pixelTrophy],
};

export const GAMING_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.arcadeNeon);

export const GAMING_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [gameController, pixelHeart, arcadeJoystick],
  fillers: [pixelSparkle],
  groundSubjects: [arcadeJoystick, gameController],
};

export const GAMING_PAPER_CUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: gameController,
  focalSubjects: [gameController, gamingHeadset, pixelHeart, pocketConsole],
  groundSubjects: [gamingHeadset, pocketConsole],
};
