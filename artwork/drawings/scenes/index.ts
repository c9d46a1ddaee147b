import { createSceneDesign } from '@/artwork/engine/characters/scene';
import type { DesignSource } from '@/artwork/engine/designSource';
import { BLAST_OFF } from './blastOff';
import { DIG_IT } from './digIt';
import { DINO_ROAR_SCENES } from './dinoRoar';
import { UNDER_THE_SEA } from './underTheSea';
import { UNICORN_TALE } from './unicornTale';
import { WOODLAND_TEA } from './woodlandTea';

export const SCENE_DESIGNS: DesignSource[] = [
  ...DINO_ROAR_SCENES,
  WOODLAND_TEA,
  BLAST_OFF,
  UNDER_THE_SEA,
  DIG_IT,
  UNICORN_TALE,
].map(createSceneDesign);
