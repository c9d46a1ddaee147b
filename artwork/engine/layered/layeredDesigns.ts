import { memoize } from '@/artwork/engine/core/memoize';
import { createRandom } from '@/artwork/engine/core/random';
import type { DesignSource } from '@/artwork/engine/designSource';
import { LAYOUTS } from '@/artwork/engine/layouts';
import type { DesignDefinition } from '@/domain/design';
import { getDesignColors, getMotifColor } from './colors';
import type { Colorway, Composition, Materials } from './composition';
import { createBitmapSources, createLayers } from './layers';
import { createSampleText } from './sampleText';
import { createTextBlock } from './textBlocks';

/** These techniques print in their own inks instead of the palette's colours. */
const INK_COLOR_NAMES: Partial<Record<Materials['technique'], string[]>> = {
  foil: ['gold'],
  risograph: ['pink', 'blue', 'yellow'],
};

const getArrangement = memoize(({ id, layout, theme }: Composition) =>
  LAYOUTS[layout]({ theme, random: createRandom(id) }),
);

function getDesignId({ id, colorways }: Composition, colorway: Colorway): string {
  return colorway === colorways[0]
    ? id
    : `${id}-${colorway.name.toLowerCase().replaceAll(' ', '-')}`;
}

function listTags(
  { tags, theme, typePairing }: Composition,
  { technique, palette, stock }: Materials,
): string[] {
  const colorNames = INK_COLOR_NAMES[technique] ?? palette.colorNames;
  return [...new Set([...tags, ...theme.tags, ...colorNames, stock.colorName, typePairing.style])];
}

function createDefinition(composition: Composition, colorway: Colorway): DesignDefinition {
  const { technique, typePairing } = composition;
  const materials: Materials = { ...colorway, technique };
  const { elements, textAreas } = getArrangement(composition);
  return {
    id: getDesignId(composition, colorway),
    compositionId: composition.id,
    kind: composition.kind ?? 'invitation',
    collection: technique,
    category: composition.category,
    title: composition.title,
    tags: listTags(composition, materials),
    colorway:
      composition.colorways.length > 1
        ? { name: colorway.name, swatch: [colorway.stock.color, getMotifColor(materials)] }
        : null,
    supportsPhoto: elements.some((element) => element.type === 'photo'),
    premium: false,
    altText: composition.altText,
    colors: getDesignColors(materials),
    textBlocks: textAreas.map((area) => createTextBlock(area, { typePairing, materials })),
    defaultWording: composition.wording,
    sampleText: createSampleText(composition),
    layers: createLayers(elements, materials),
  };
}

/** Returns one design for each colourway of `composition`. */
export function createLayeredDesigns(composition: Composition): DesignSource[] {
  return composition.colorways.map((colorway) => ({
    id: getDesignId(composition, colorway),
    // A getter, so that importing the catalogue does not run every layout.
    get bitmaps() {
      return createBitmapSources(getArrangement(composition).elements, {
        ...colorway,
        technique: composition.technique,
      });
    },
    createDefinition: () => createDefinition(composition, colorway),
  }));
}
