// Gives the panels and fills of a collage the same torn edges as its motifs.
import { Resvg } from '@resvg/resvg-js';
import { closeLine, resampleLine } from '@/artwork/engine/bespoke/curves';
import { CORE_COLOR, tearEdge } from '@/artwork/engine/bespoke/techniques/tornPaper';
import {
  getLength,
  samplePath,
  transformPoints,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import { formatDocument } from '@/artwork/engine/core/svg';
import { formatPolygon } from '@/artwork/engine/layouts/outlines';
import { CARD_SIZE, type ShapeLayer } from '@/domain/design';

interface TornPiece {
  /** The shadow and the white core, which lie under the face. */
  backing: ShapeLayer[];
  facePath: string;
}

const POINT_SPACING = 7;
const MIN_TORN_PERIMETER = 120;
const SHADOW_COLOR = '#2a1a10';

/** Samples each subpath of `path`, after resvg has converted it to absolute M, L, Q and C commands. */
function sampleSubpaths(path: string): Polyline[] {
  const document = new Resvg(formatDocument(`<path d="${path}"/>`, CARD_SIZE), {
    font: { loadSystemFonts: false },
  }).toString();
  const subpaths = / d="([^"]+)"/.exec(document)?.[1]?.match(/M[^M]+/g) ?? [];
  return subpaths.map((subpath) => closeLine(samplePath(subpath)));
}

/** Tears the edges of `path`, which is also the seed. A path of only small dots is left unchanged. */
export function tearPath(path: string): TornPiece {
  const outlines = sampleSubpaths(path);
  if (outlines.every((outline) => getLength(outline) < MIN_TORN_PERIMETER))
    return { backing: [], facePath: path };
  const random = createRandom(path);
  const faces = outlines.map((outline) =>
    tearEdge(random, resampleLine(outline, POINT_SPACING), 4.5),
  );
  const cores = faces.map((face) => tearEdge(random, face, 5));
  const shadows = cores.map((core) => transformPoints(core, { offset: [1, 2] }));
  const createLayer = (polygons: Polyline[], color: string, width: number): ShapeLayer => ({
    type: 'shape',
    path: polygons.map(formatPolygon).join(''),
    fill: color,
    stroke: { color, width },
  });
  return {
    backing: [
      { ...createLayer(shadows, SHADOW_COLOR, 14), opacity: 0.15 },
      createLayer(cores, CORE_COLOR, 8),
    ],
    facePath: faces.map(formatPolygon).join(''),
  };
}
