import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { BitmapSource, DesignSource } from '@/artwork/engine/designSource';
import { createListing, getDesignId } from '@/artwork/engine/listing';
import { createDesignText } from '@/artwork/engine/occasion';
import { createFullSizeBitmap, createFullSizeLayer } from '@/artwork/engine/singleLayerDesign';
import { createTextBlock } from '@/artwork/engine/textBlocks';
import { findPhotoLayer, type DesignDefinition } from '@/domain/design';
import { createPaintedArtwork } from './painting';
import { createPlacementLayers } from './placementLayers';
import { createPortraitLayer, getSpriteBitmap, type Character, type Prop } from './sprite';
import type { Backdrop, CharacterComposition, Setting, World } from './world';

/** Backdrops are numerous, and figures hide much of them. */
const BACKDROP_WEBP_QUALITY = 76;

function listFigures({ placements }: CharacterComposition): (Character | Prop)[] {
  return placements
    .flatMap((placement) => ('figure' in placement ? [placement] : placement.picture))
    .map(({ figure }) => figure);
}

function listCharacters(composition: CharacterComposition): Character[] {
  const { leadCharacter } = composition;
  const characters = listFigures(composition).filter((figure) => 'species' in figure);
  return [...new Set(leadCharacter ? [leadCharacter, ...characters] : characters)];
}

function createBackdropBitmap(setting: Setting, backdrop: Backdrop): BitmapSource {
  const name = getDesignId(setting.id, backdrop.name, setting.backdrops.indexOf(backdrop));
  return createFullSizeBitmap(
    `backdrops/${name}`,
    createPaintedArtwork(backdrop),
    BACKDROP_WEBP_QUALITY,
  );
}

function createBackdropDesigns(world: World, composition: CharacterComposition): DesignSource[] {
  const { id, occasion, leadCharacter, setting, firstBackdropIndex = 0, typePairing } = composition;
  const characters = listCharacters(composition);
  const speciesTags = characters.flatMap(({ species }) => [species.name, ...(species.tags ?? [])]);
  const layers = composition.placements.flatMap(createPlacementLayers);
  const backdropCount = composition.hasSingleBackdrop ? 1 : setting.backdrops.length;

  return mapRange(backdropCount, (index) => {
    const backdrop = getItem(setting.backdrops, firstBackdropIndex + index);
    const { name, swatch, colors, inks } = backdrop;
    const backdropBitmap = createBackdropBitmap(setting, backdrop);
    const definition: DesignDefinition = {
      id: getDesignId(id, name, index),
      ...createListing(composition, [...speciesTags, ...world.tags]),
      ...createDesignText(composition),
      collection: 'characters',
      theme: world.name,
      layout: setting.id,
      characters: characters.map((character) => character.name),
      colorway: backdropCount > 1 ? { name, swatch } : null,
      supportsPhoto: findPhotoLayer(layers) !== undefined,
      colors,
      textBlocks: setting.textAreas.map((area, areaIndex) =>
        createTextBlock(area, { kind: occasion.kind, typePairing, inks: getItem(inks, areaIndex) }),
      ),
      layers: [createFullSizeLayer(backdropBitmap), ...layers],
      portraitLayer: leadCharacter && index === 0 ? createPortraitLayer(leadCharacter) : undefined,
    };
    return {
      definition,
      bitmaps: [backdropBitmap, ...listFigures(composition).map(getSpriteBitmap)],
    };
  });
}

export function createCharacterDesigns(
  world: World,
  compositions: CharacterComposition[],
): DesignSource[] {
  return compositions.flatMap((composition) => createBackdropDesigns(world, composition));
}
