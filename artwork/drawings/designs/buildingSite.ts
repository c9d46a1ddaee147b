import { DIG_IT } from '@/artwork/drawings/worlds/buildingSite/scene';
import { BUILDING_SITE } from '@/artwork/drawings/worlds/buildingSite/world';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [createSceneDesign(BUILDING_SITE, DIG_IT)];
