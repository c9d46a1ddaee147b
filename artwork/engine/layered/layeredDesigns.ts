import { createRandom } from '@/artwork/engine/core/random';
import type { DesignSource } from '@/artwork/engine/designSource';
import { LAYOUTS } from '@/artwork/engine/layouts';
import type { Theme } from '@/artwork/engine/layouts/layout';
import { createListing, getDesignId } from '@/artwork/engine/listing';
import { createDesignText } from '@/artwork/engine/occasion';
import { createTextBlock } from '@/artwork/engine/textBlocks';
import type { DesignDefinition } from '@/domain/design';
import { getDesignColors, getInkColors, getMotifColor } from './colors';
import type { Composition, Materials } from './composition';
import { createBitmapSources, createLayers } from './layers';

/** These techniques print in their own inks instead of the palette's colours. */
const INK_COLOR_NAMES: Partial<Record<Materials['technique'], string[]>> = {
  foil: ['gold'],
  risograph: ['pink', 'blue', 'yellow'],
};

function listColorNames({ technique, palette, stock }: Materials): string[] {
  return [...(INK_COLOR_NAMES[technique] ?? palette.colorNames), stock.colorName];
}

function createColorwayDesigns(theme: Theme, composition: Composition): DesignSource[] {
  const { id, occasion, subjects, layout, age, technique, typePairing, colorways } = composition;
  const { elements, textAreas } = LAYOUTS[layout]({
    theme: { ...theme, ...subjects },
    random: createRandom(id),
    age,
  });
  const tags = [...(age ? ['number', String(age)] : []), ...theme.tags, typePairing.style];

  return colorways.map((colorway, index) => {
    const { name, stock } = colorway;
    const materials: Materials = { ...colorway, technique };
    const definition: DesignDefinition = {
      id: getDesignId(id, name, index),
      ...createListing(composition, [...tags, ...listColorNames(materials)]),
      ...createDesignText(composition),
      collection: technique,
      theme: theme.name,
      layout,
      characters: [],
      colorway:
        colorways.length > 1 ? { name, swatch: [stock.color, getMotifColor(materials)] } : null,
      supportsPhoto: elements.some((element) => element.type === 'photo'),
      colors: getDesignColors(materials),
      textBlocks: textAreas.map((area) =>
        createTextBlock(area, {
          kind: occasion.kind,
          typePairing,
          inks: getInkColors(materials, area.surface ?? 'base'),
        }),
      ),
      layers: createLayers(elements, materials),
    };
    return { definition, bitmaps: createBitmapSources(elements, materials) };
  });
}

/** Returns one design for each colourway of each of `compositions`. */
export function createLayeredDesigns(theme: Theme, compositions: Composition[]): DesignSource[] {
  return compositions.flatMap((composition) => createColorwayDesigns(theme, composition));
}
