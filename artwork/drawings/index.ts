import { interleaveLists } from '@/artwork/engine/core/lists';
import type { DesignSource } from '@/artwork/engine/designSource';
import { BESPOKE_DESIGNS } from './bespoke';
import { LAYERED_DESIGNS, PHOTO_DESIGNS } from './designs';
import { PREMIUM_COMPOSITION_IDS } from './premiumCompositions';
import { SCENE_DESIGNS } from './scenes';

const FEATURED_IDS = ['dino-roar', 'woodland-tea', 'main-squeeze', 'blast-off'];

const LEADING_DESIGNS = interleaveLists([SCENE_DESIGNS, BESPOKE_DESIGNS, PHOTO_DESIGNS]);

function markPremium(source: DesignSource): DesignSource {
  return {
    id: source.id,
    // A spread would evaluate this getter, which runs the design's layout.
    get bitmaps() {
      return source.bitmaps;
    },
    createDefinition() {
      const definition = source.createDefinition();
      return { ...definition, premium: PREMIUM_COMPOSITION_IDS.includes(definition.compositionId) };
    },
  };
}

/** Every design, in catalogue order. */
export const DESIGN_SOURCES: DesignSource[] = [
  ...FEATURED_IDS.flatMap((id) => LEADING_DESIGNS.filter((design) => design.id === id)),
  ...LEADING_DESIGNS.filter((design) => !FEATURED_IDS.includes(design.id)),
  ...LAYERED_DESIGNS,
].map(markPremium);
