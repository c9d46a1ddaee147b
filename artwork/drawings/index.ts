import { interleaveLists } from '@/artwork/engine/core/lists';
import type { DesignSource } from '@/artwork/engine/designSource';
import { BESPOKE_DESIGNS } from './bespoke';
import { LAYERED_DESIGNS } from './designs';
import { SCENE_DESIGNS } from './scenes';

const FEATURED_IDS = ['dino-roar', 'woodland-tea', 'main-squeeze', 'blast-off'];

const SINGLE_LAYER_DESIGNS = interleaveLists([SCENE_DESIGNS, BESPOKE_DESIGNS]);

/** Every design, in catalogue order. */
export const DESIGN_SOURCES: DesignSource[] = [
  ...FEATURED_IDS.flatMap((id) => SINGLE_LAYER_DESIGNS.filter((design) => design.id === id)),
  ...SINGLE_LAYER_DESIGNS.filter((design) => !FEATURED_IDS.includes(design.id)),
  ...LAYERED_DESIGNS,
];
