import { closeLine } from '@/artwork/engine/bespoke/curves';
import { BLACK, WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import type { Ink, Separation } from '@/artwork/engine/bespoke/techniques/printing';
import { mixColors } from '@/artwork/engine/core/color';
import type { Polyline } from '@/artwork/engine/core/geometry';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';

export type InkName = 'pink' | 'blue';
export type Mark = Separation<InkName>;

/** The density of each ink from 0 to 1. 0 clears its plate, and an omitted ink is overprinted. */
export type Densities = Partial<Record<InkName, number>>;

export const PAPER_COLOR = '#fbf3e2';

const RISOGRAPH_TEXTURE = { grainFrequency: 0.62, edgeRoughness: 1.6, contrast: 3 };
export const INKS: Record<InkName, Ink> = {
  pink: {
    ...RISOGRAPH_TEXTURE,
    color: '#ff4f9a',
    misregistration: [5, -4],
    noiseSeed: 2,
    grainStrength: 1.9,
  },
  blue: {
    ...RISOGRAPH_TEXTURE,
    color: '#0f5abb',
    misregistration: [0, 0],
    noiseSeed: 12,
    grainStrength: 0.95,
  },
};

export const BLANK: Densities = { pink: 0, blue: 0 };
export const PINK: Densities = { pink: 1, blue: 0 };
export const BLUE: Densities = { pink: 0, blue: 1 };
export const NAVY: Densities = { pink: 1, blue: 1 };

function separateInks({ pink, blue }: Densities, drawShape: (grey: string) => Markup): Mark {
  const drawDensity = (density?: number): Markup =>
    density === undefined ? [] : drawShape(mixColors(WHITE, BLACK, density));
  return { pink: drawDensity(pink), blue: drawDensity(blue) };
}

export function printShape(outline: Polyline, densities: Densities): Mark {
  return separateInks(densities, (grey) => fillPolygon(outline, grey));
}

export function printLine(
  line: Polyline,
  { width, ...densities }: Densities & { width: number },
): Mark {
  return separateInks(densities, (grey) => strokeLine(line, { color: grey, width }));
}

/** Prints a shape with a blue border that is `width` wide. */
export function printOutlinedShape(
  outline: Polyline,
  { width, ...densities }: Densities & { width: number },
): Mark[] {
  return [printShape(outline, densities), printLine(closeLine(outline), { blue: 1, width })];
}
