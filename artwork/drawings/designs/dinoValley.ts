import { DINO_ROAR_SCENES } from '@/artwork/drawings/worlds/dinoValley/scene';
import { DINO_VALLEY } from '@/artwork/drawings/worlds/dinoValley/world';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [...DINO_ROAR_SCENES.map((scene) => createSceneDesign(DINO_VALLEY, scene))];
