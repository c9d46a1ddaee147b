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
  createStockBitmap,
  getMotifFile,
  getStockFile,
} from '@/artwork/engine/techniques/bitmapSources';
import type { BitmapLayer, Layer, ShapeLayer } from '@/domain/design';
import { getFillColor, getInkColors, getSurfaceStock, getTintStyle } from './colors';
import type { Materials } from './composition';

interface SurfacePath {
  path: string;
  surface: Surface;
}

const PRINTED_LINE = { width: 2.4 };
const STITCHED_LINE = { width: 4.5, dashArray: '15 10' };
const PANEL_SHADOW = { stroke: { color: '#2a1a10', width: 6 }, opacity: 0.13 };
const WASH_OPACITY = 0.85;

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
  const file = getStockFile(getSurfaceStock(materials, panel.surface));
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
      return [createFillLayer(element, materials)];
    case 'ink': {
      const fill = getInkColors(materials, element.surface).titleColor;
      return [{ type: 'shape', path: element.path, fill }];
    }
    case 'wash': {
      const fill = materials.palette.colors[element.role];
      return [{ type: 'shape', path: element.path, fill, opacity: WASH_OPACITY }];
    }
  }
}

export function createLayers(elements: LayoutElement[], materials: Materials): Layer[] {
  return [
    { type: 'bitmap', file: getStockFile(materials.stock), box: CARD },
    ...elements.flatMap((element) => convertElement(element, materials)),
  ];
}

/** Returns the source of every file that `createLayers` refers to for the same arguments. */
export function createBitmapSources(
  elements: LayoutElement[],
  materials: Materials,
): BitmapSource[] {
  const { technique, palette, stock } = materials;
  const subjects = elements
    .filter((element) => element.type === 'motif')
    .map((motif) => motif.subject);
  const panelStocks = elements
    .filter((element) => element.type === 'panel')
    .map((panel) => getSurfaceStock(materials, panel.surface));
  return [
    ...[...new Set([stock, ...panelStocks])].map(createStockBitmap),
    ...[...new Set(subjects)].map((subject) => createMotifBitmap({ subject, technique, palette })),
  ];
}
