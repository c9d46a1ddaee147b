import type { DesignSource } from '@/artwork/engine/designSource';
import {
  createSingleLayerDesign,
  type SingleLayerDesign,
} from '@/artwork/engine/singleLayerDesign';
import { createPaintedArtwork, type Painting } from './painting';
import type { Character } from './sprite';
import type { World } from './world';

/** A world's characters painted together in one bitmap, with the text slots of its design. */
export interface Scene
  extends Omit<SingleLayerDesign, 'collection' | 'theme' | 'characters'>, Painting {
  /** The characters that `drawing` shows. */
  characters: Character[];
}

export function createSceneDesign(
  world: World,
  { drawing, headlines, characters, ...design }: Scene,
): DesignSource {
  return createSingleLayerDesign(
    {
      ...design,
      collection: 'characters',
      theme: world.name,
      characters: characters.map(({ name }) => name),
    },
    createPaintedArtwork({ drawing, headlines }),
  );
}
