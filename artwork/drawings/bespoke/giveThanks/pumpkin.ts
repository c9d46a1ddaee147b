import { createRibbon, createSpine, joinEdges, type Ribbon } from '@/artwork/engine/bespoke/curves';
import { WHITE } from '@/artwork/engine/bespoke/markup';
import {
  createTaperedStroke,
  mapRange,
  offsetPolar,
  sliceLine,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { fillPolygon } from '@/artwork/engine/core/svg';
import { carveDarkLine, carveShape, type Cut } from './carving';

interface Pumpkin {
  center: Point;
  radiusX: number;
  radiusY: number;
  fill: 'rust' | 'paper';
}

/** The longitudes of a lobe's edges, from -1 at the pumpkin's left to 1 at its right. */
interface Lobe {
  left: number;
  right: number;
}

/** Ordered from back to front. */
const LOBES: Lobe[] = [
  { left: -1, right: -0.76 },
  { left: 0.76, right: 1 },
  { left: -0.82, right: -0.5 },
  { left: 0.5, right: 0.82 },
  { left: -0.56, right: -0.18 },
  { left: 0.18, right: 0.56 },
  { left: -0.21, right: 0.21 },
];

/** Returns the curve from the stem to the base of the pumpkin at `longitude`. */
function createMeridian({ center, radiusX, radiusY }: Pumpkin, longitude: number): Polyline {
  return mapRange(36, (_, fraction) => {
    const bulge = Math.sin(Math.PI * fraction);
    const heightScale =
      fraction < 0.5 ? 0.74 + 0.5 * Math.abs(longitude) * bulge ** 0.6 : 0.92 + 0.3 * bulge ** 0.6;
    return [
      center[0] + longitude * radiusX * bulge ** 0.85,
      center[1] - radiusY * Math.cos(Math.PI * fraction) * heightScale,
    ];
  });
}

function carveLobe(random: Random, pumpkin: Pumpkin, { left, right }: Lobe): Cut[] {
  const outline = joinEdges(createMeridian(pumpkin, left), createMeridian(pumpkin, right));
  const shading = mapRange(pumpkin.radiusX > 200 ? 5 : 3, (_, fraction): Cut[] => {
    const meridian = createMeridian(pumpkin, left + (right - left) * (0.16 + fraction * 0.7));
    const lowerShadow = sliceLine(meridian, 0.72 - fraction * 0.24 + random.getJitter(0.05), 1);
    const upperShadow = sliceLine(meridian, 0, random.getNumber(0.17, 0.3));
    const highlight = sliceLine(
      meridian,
      random.getNumber(0.26, 0.34),
      random.getNumber(0.46, 0.62),
    );
    const isLit = fraction < 0.6;
    return [
      carveDarkLine(random, lowerShadow, random.getNumber(3, 6)),
      carveDarkLine(random, upperShadow, 3),
      {
        rust: isLit
          ? fillPolygon(createTaperedStroke(highlight, random.getNumber(4, 8)), WHITE)
          : [],
      },
    ];
  });
  return [
    carveShape(random, outline, { fill: pumpkin.fill, borderWidth: pumpkin.radiusX * 0.028 + 2 }),
    ...shading.flat(),
  ];
}

function carveStem(random: Random, { center, radiusX, radiusY }: Pumpkin): Cut[] {
  const spine = createSpine({
    origin: offsetPolar(center, 0, radiusY * 0.7),
    angle: -10,
    length: radiusY * 0.68,
    bend: 52,
  });
  const createStem = (widthScale: number): Ribbon =>
    createRibbon(spine, (fraction) => widthScale * radiusX * (0.05 + 0.1 * (1 - fraction) ** 3));
  const ridges = [-0.5, 0, 0.6].map((widthScale) =>
    carveDarkLine(random, createStem(widthScale).right, radiusX * 0.018),
  );
  return [carveShape(random, createStem(1).outline, { fill: 'ochre', borderWidth: 7 }), ...ridges];
}

export function carvePumpkin(random: Random, pumpkin: Pumpkin): Cut[] {
  return [
    ...LOBES.flatMap((lobe) => carveLobe(random, pumpkin, lobe)),
    ...carveStem(random, pumpkin),
  ];
}
