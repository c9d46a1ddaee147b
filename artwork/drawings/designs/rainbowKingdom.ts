import { UNICORN_TALE } from '@/artwork/drawings/worlds/rainbowKingdom/scene';
import { RAINBOW_KINGDOM } from '@/artwork/drawings/worlds/rainbowKingdom/world';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [createSceneDesign(RAINBOW_KINGDOM, UNICORN_TALE)];
