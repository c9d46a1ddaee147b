import { formatColor } from '@/artwork/engine/core/color';
import type { Point } from '@/artwork/engine/core/geometry';
import { rasterizeMarkup, samplePixel } from '@/artwork/engine/core/raster';
import type { DefinitionMap } from './definitions';
import type { Drawing, FillPart } from './drawing';
import { paintDrawing } from './paint';

const RED = '#ff0000';
const BLUE = '#0000ff';
const DISC: FillPart = { shape: { center: [50, 50], radius: 20 }, fill: RED };
const STRIPED_DISC: FillPart = {
  ...DISC,
  markings: { stripe: { line: '0,50 100,50', stroke: BLUE, width: 10 } },
};

/** Returns null where the drawing is transparent. */
function getColorAt(drawing: Drawing, [x, y]: Point): string | null {
  const definitions: DefinitionMap = new Map();
  const markup = paintDrawing(drawing, definitions) + [...definitions.values()].join('');
  const { color, alpha } = samplePixel(rasterizeMarkup(markup, { width: 200, height: 100 }), x, y);
  return alpha === 0 ? null : formatColor(color);
}

test('a later part covers an earlier one', () => {
  expect(getColorAt({ lower: DISC, cover: { ...DISC, fill: BLUE } }, [50, 50])).toBe(BLUE);
});

test('markings are clipped to their shape', () => {
  expect(getColorAt({ disc: STRIPED_DISC }, [50, 50])).toBe(BLUE);
  expect(getColorAt({ disc: STRIPED_DISC }, [10, 50])).toBeNull();
});

test('each copy of a part keeps its markings', () => {
  const discs: FillPart = { ...STRIPED_DISC, copies: [{}, { offset: [100, 0] }] };
  expect(getColorAt({ discs }, [150, 50])).toBe(BLUE);
});

test('painting a drawing twice gives equal markup', () => {
  const drawing = { disc: { ...STRIPED_DISC, shadowWidth: 5 } };
  expect(paintDrawing(drawing, new Map())).toBe(paintDrawing(drawing, new Map()));
});
