import { UNDER_THE_SEA } from '@/artwork/drawings/worlds/coralCove/scene';
import { CORAL_COVE } from '@/artwork/drawings/worlds/coralCove/world';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [createSceneDesign(CORAL_COVE, UNDER_THE_SEA)];
