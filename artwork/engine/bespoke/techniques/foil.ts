import {
  applyFilter,
  combineImages,
  createGreyNoise,
  lightSurface,
} from '@/artwork/engine/bespoke/filters';
import { BLEED_OUTLINE, createStops, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { fillLinear } from '@/artwork/engine/core/svg';

const GOLD_REFLECTIONS = [
  '#b58a3c',
  '#f6e3a1',
  '#b08335',
  '#f3dc98',
  '#c59a48',
  '#fff3c4',
  '#dcb562',
  '#b78c3e',
  '#efd68c',
  '#b58a3c',
];

/** Stamps gold foil where `die` is white, and none where it is black or empty. */
export function stampGoldFoil(context: PaintContext, die: Markup): Markup {
  const maskId = context.createId();
  const sheet = fillLinear(BLEED_OUTLINE, {
    id: context.createId(),
    from: [0, 150],
    to: [1100, 1150],
    stops: createStops(GOLD_REFLECTIONS),
  });
  const primitives = [
    createGreyNoise('mottle', { frequency: 0.02, octaveCount: 5, seed: 3 }),
    combineImages('mottled', { inputs: ['SourceGraphic', 'mottle'], product: 0.7, first: 0.66 }),
    createGreyNoise('grain', { frequency: 0.7, octaveCount: 1, seed: 8 }),
    combineImages('metal', { inputs: ['mottled', 'grain'], product: 0.45, first: 0.79 }),
    '<feGaussianBlur in="SourceAlpha" stdDeviation="1"/>',
    lightSurface(-0.7),
    '<feBlend in2="metal" mode="hard-light"/>',
    '<feComposite in2="SourceAlpha" operator="in"/>',
  ];
  return [
    [`<mask id="${maskId}">`, die, '</mask>'],
    applyFilter(context, { primitives }, `<g mask="url(#${maskId})">${sheet}</g>`),
  ];
}
