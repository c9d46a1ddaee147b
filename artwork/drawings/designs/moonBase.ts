import { BLAST_OFF } from '@/artwork/drawings/worlds/moonBase/scene';
import { MOON_BASE } from '@/artwork/drawings/worlds/moonBase/world';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [createSceneDesign(MOON_BASE, BLAST_OFF)];
