import type { BitmapSource } from '@/artwork/engine/designSource';
import { getFootprint } from '@/artwork/engine/layouts/footprint';
import {
  CARD,
  type FillElement,
  type LayoutElement,
  type MotifElement,
  type Surface,
} from '@/artwork/engine/layouts/layout';
import {
  createMotifBitmap,
  createPaintedStockBitmap,
  createStockBitmap,
  getMotifFile,
} from '@/artwork/engine/techniques/bitmapSources';
import type { BitmapLayer, Layer, ShapeLayer } from '@/domain/design';
import { COTTON_STOCK, getFillColor, getInkColors, getSurfaceStock, getTintStyle } from './colors';
import type { Materials } from './composition';
import { tearPath } from './tornEdges';

interface SurfacePath {
  path: string;
  surface: Surface;
}

const PRINTED_LINE = { width: 2.4 };
const STITCHED_LINE = { width: 4.5, dashArray: '15 10' };
const PANEL_SHADOW = { stroke: { color: '#2a1a10', width: 6 }, opacity: 0.13 };
const WASH_OPACITY = 0.85;
/** The blind impression of a letterpress plate's edge: a shaded wall, a lit wall and a crease. */
const PLATE_MARK: ShapeLayer[] = [
  { type: 'shape', path: 'M20 1380V20H980l-5 5H25V1375Z', fill: '#33261a', opacity: 0.17 },
  { type: 'shape', path: 'M20 1380H980V20l-5 5V1375H25Z', fill: '#ffffff', opacity: 0.8 },
  {
    type: 'shape',
    path: 'M20 20H980V1380H20Z',
    stroke: { color: '#33261a', width: 2 },
    opacity: 0.1,
  },
];

function createSurfaceBitmap(materials: Materials, surface: Surface): BitmapSource {
  const stock = getSurfaceStock(materials, surface);
  return materials.technique === 'collage' && stock.id !== COTTON_STOCK.id
    ? createPaintedStockBitmap(stock)
    : createStockBitmap(stock);
}

function createMotifLayer(motif: MotifElement, { technique, palette }: Materials): BitmapLayer {
  const { subject, center, size, isFlipped } = motif;
  const footprint = getFootprint(subject);
  const width = Math.round(footprint.width * size);
  const height = Math.round(footprint.height * size);
  const rotation = Math.round(motif.rotation ?? 0);
  return {
    type: 'bitmap',
    file: getMotifFile({ subject, technique, palette }),
    box: {
      x: Math.round(center[0] - width / 2),
      y: Math.round(center[1] - height / 2),
      width,
      height,
    },
    ...(rotation !== 0 && { rotation }),
    ...(isFlipped && { isFlipped }),
  };
}

function createRuleLayer({ path, surface }: SurfacePath, materials: Materials): ShapeLayer {
  const line = materials.technique === 'embroidery' ? STITCHED_LINE : PRINTED_LINE;
  return {
    type: 'shape',
    path,
    stroke: { color: getInkColors(materials, surface).titleColor, ...line },
  };
}

function createPanelLayers(panel: SurfacePath, materials: Materials): Layer[] {
  const { file } = createSurfaceBitmap(materials, panel.surface);
  // An inset keeps its cut edge, because a torn one would show around the photo that covers it.
  if (materials.technique === 'collage' && panel.surface !== 'inset') {
    const { backing, facePath } = tearPath(panel.path);
    return [...backing, { type: 'bitmap', file, box: CARD, clipPath: facePath }];
  }
  const paper: Layer = { type: 'bitmap', file, box: CARD, clipPath: panel.path };
  // A foil panel has the same stock as the base, so only a rule makes its edge visible.
  return materials.technique === 'foil'
    ? [paper, createRuleLayer(panel, materials)]
    : [{ type: 'shape', path: panel.path, ...PANEL_SHADOW }, paper];
}

function createFillLayer(element: FillElement, materials: Materials): ShapeLayer {
  const { path, isPale } = element;
  const fill = getFillColor(materials, element);
  return materials.technique === 'foil' && isPale
    ? { ...createRuleLayer({ path, surface: 'base' }, materials), fill }
    : { type: 'shape', path, fill };
}

function tearCollageShape(layer: ShapeLayer, { technique }: Materials): ShapeLayer[] {
  if (technique !== 'collage') return [layer];
  const { backing, facePath } = tearPath(layer.path);
  return [...backing, { ...layer, path: facePath }];
}

function convertElement(element: LayoutElement, materials: Materials): Layer[] {
  switch (element.type) {
    case 'motif':
      return [createMotifLayer(element, materials)];
    case 'photo':
      return [element];
    case 'panel':
      return createPanelLayers(element, materials);
    case 'rule':
      return [createRuleLayer(element, materials)];
    case 'tint':
      return [{ type: 'shape', path: element.path, ...getTintStyle(materials) }];
    case 'fill':
      return tearCollageShape(createFillLayer(element, materials), materials);
    case 'ink': {
      const fill = getInkColors(materials, element.surface).titleColor;
      return [{ type: 'shape', path: element.path, fill }];
    }
    case 'wash': {
      const fill = materials.palette.colors[element.role];
      const wash: ShapeLayer = { type: 'shape', path: element.path, fill, opacity: WASH_OPACITY };
      return tearCollageShape(wash, materials);
    }
  }
}

export function createLayers(elements: LayoutElement[], materials: Materials): Layer[] {
  return [
    { type: 'bitmap', file: createSurfaceBitmap(materials, 'base').file, box: CARD },
    ...(materials.technique === 'letterpress' ? PLATE_MARK : []),
    ...elements.flatMap((element) => convertElement(element, materials)),
  ];
}

/** Returns the source of every file that `createLayers` refers to for the same arguments. */
export function createBitmapSources(
  elements: LayoutElement[],
  materials: Materials,
): BitmapSource[] {
  const { technique, palette } = materials;
  const subjects = elements
    .filter((element) => element.type === 'motif')
    .map((motif) => motif.subject);
  const panelSurfaces = elements
    .filter((element) => element.type === 'panel')
    .map((panel) => panel.surface);
  const stockBitmaps = ['base' as const, ...panelSurfaces].map((surface) =>
    createSurfaceBitmap(materials, surface),
  );
  return [
    ...new Map(stockBitmaps.map((bitmap) => [bitmap.file, bitmap])).values(),
    ...[...new Set(subjects)].map((subject) => createMotifBitmap({ subject, technique, palette })),
  ];
}
