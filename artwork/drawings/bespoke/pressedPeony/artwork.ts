import { parsePoints, type Axis, type Circle } from '@/artwork/engine/bespoke/curves';
import { BLACK, fillCanvas, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyDeboss, applyEmboss } from '@/artwork/engine/bespoke/techniques/relief';
import { createRectangle, insetBox, type Polyline } from '@/artwork/engine/core/geometry';
import { strokeLine } from '@/artwork/engine/core/svg';
import { drawLettering } from '@/artwork/engine/lettering';
import { CARD_SIZE } from '@/domain/design';
import { embossBerries, embossLeaf, embossPeony, embossSprig, type Sprig } from './embossedPlants';

const FERN = { leafCount: 35, leafLength: 104, leafWidth: 22, spread: 57 };
const LAUREL = { leafCount: 11, leafLength: 100, leafWidth: 36, spread: 38 };
const SPRIGS: Sprig[] = [
  { ...FERN, origin: [865, 1000], angle: 6, length: 580, bend: -22 },
  { ...FERN, origin: [760, 1265], angle: 262, length: 590, bend: 22 },
  { ...LAUREL, origin: [820, 1090], angle: -14, length: 310, bend: -6 },
  { ...LAUREL, origin: [700, 1215], angle: 298, length: 290, bend: -22 },
  { ...LAUREL, origin: [960, 110], angle: 270, length: 290, bend: -6 },
];
const PEONY_LEAVES: Pick<Axis, 'origin' | 'angle'>[] = [
  { origin: [775, 1075], angle: -32 },
  { origin: [850, 1256], angle: 160 },
  { origin: [561, 1286], angle: 220 },
  { origin: [939, 1140], angle: 100 },
  { origin: [895, 200], angle: 185 },
  { origin: [850, 160], angle: 235 },
];
const PEONIES: Circle[] = [
  { center: [925, 905], radius: 125 },
  { center: [555, 1255], radius: 112 },
  { center: [790, 1165], radius: 190 },
  { center: [925, 85], radius: 135 },
];

function embossBorder(): Markup {
  const createBorder = (inset: number): Polyline =>
    createRectangle(insetBox({ x: 0, y: 0, ...CARD_SIZE }, inset));
  return [
    strokeLine(createBorder(44), { color: '#909090', width: 6, isClosed: true }),
    strokeLine(createBorder(60), { color: '#808080', width: 2.5, isClosed: true }),
  ];
}

function drawHeadline({
  capitalsColor,
  scriptColor,
}: {
  capitalsColor: string;
  scriptColor: string;
}): Markup {
  const capitals = {
    fontId: 'Cinzel_400Regular',
    x: 350,
    fill: capitalsColor,
    attributes: `stroke="${capitalsColor}" stroke-width="2"`,
  } as const;
  const script = {
    fontId: 'GreatVibes_400Regular',
    x: 343,
    fill: scriptColor,
    attributes: `stroke="${scriptColor}"`,
  } as const;
  return [
    drawLettering({ ...capitals, text: 'SAVE', fontSize: 190, y: 295 }),
    drawLettering({ ...script, text: 'the', fontSize: 104, y: 406 }),
    drawLettering({ ...capitals, text: 'DATE', fontSize: 176, y: 570 }),
    ['130,378 268,378', '428,378 566,378'].map((rule) =>
      strokeLine(parsePoints(rule), { color: scriptColor, width: 2.5 }),
    ),
  ];
}

export function paintPressedPeony(context: PaintContext): Markup {
  const heightMap = [
    embossBorder(),
    SPRIGS.map((sprig) => embossSprig(context, sprig)),
    embossBerries(context, { origin: [770, 1160], angle: -62, length: 290, bend: -24 }),
    PEONY_LEAVES.map((leaf) => embossLeaf(context, { ...leaf, length: 190, width: 84 })),
    PEONIES.map((peony) => embossPeony(context, peony)),
    drawHeadline({ capitalsColor: BLACK, scriptColor: BLACK }),
  ];
  return [
    fillCanvas('#f3ede2'),
    applyEmboss(context, heightMap),
    applyDeboss(context, drawHeadline({ capitalsColor: '#3d586e', scriptColor: '#b0735a' })),
  ];
}
