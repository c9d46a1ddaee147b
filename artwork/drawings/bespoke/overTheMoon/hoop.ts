import { createStops, fillCircle, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { getShadowColor } from '@/artwork/engine/bespoke/techniques/stitches';
import { createArc, createRectangle, mapRange, type Point } from '@/artwork/engine/core/geometry';
import { fillLinear, strokeLine } from '@/artwork/engine/core/svg';
import type { Box } from '@/domain/design';

const CENTER: Point = [500, 500];

function drawWoodenRing(
  { random }: PaintContext,
  { radius, width, color }: { radius: number; width: number; color: string },
): Markup {
  const ring = createArc(CENTER, radius, { count: 160 });
  const woodGrain = mapRange(110, () => {
    const startAngle = random.getNumber(0, 360);
    const arc = createArc(CENTER, radius + random.getJitter(width / 2 - 1), {
      startAngle,
      endAngle: startAngle + random.getNumber(8, 60),
    });
    return strokeLine(arc, {
      color: random.pickItem(['#8f6234', '#fbe6bd']),
      width: random.getNumber(0.6, 1.8),
      opacity: random.getNumber(0.15, 0.45),
    });
  });
  const highlight = createArc(CENTER, radius + width * 0.36, {
    startAngle: -105,
    endAngle: 25,
    count: 50,
  });
  return [
    strokeLine(ring, { color: getShadowColor(color, 0.4), width: width + 2 }),
    strokeLine(ring, { color, width }),
    woodGrain,
    strokeLine(highlight, { color: '#fff3d8', width: 2, opacity: 0.6 }),
  ];
}

function drawBrass({ createId }: PaintContext, box: Box): Markup {
  return fillLinear(createRectangle(box), {
    id: createId(),
    from: [0, box.y],
    to: [0, box.y + box.height],
    stops: createStops(['#8d6c2c', '#f5e2a4', '#bb9443', '#6d5020']),
  });
}

/** Dyes the linen inside the hoop, so that its weave stays visible. */
export function drawDyedFabric(color: string): Markup {
  return `<g style="mix-blend-mode:multiply">${fillCircle({ center: CENTER, radius: 365 }, color)}</g>`;
}

export function drawHoop(context: PaintContext): Markup {
  const screw = [
    drawBrass(context, { x: 452, y: 78, width: 104, height: 10 }),
    mapRange(22, (index) =>
      strokeLine(
        [
          [455 + index * 4, 78],
          [457 + index * 4, 88],
        ],
        { color: '#5d4318', width: 1, opacity: 0.6 },
      ),
    ),
    drawBrass(context, { x: 550, y: 68, width: 22, height: 30 }),
  ];
  const posts = [470, 513].map((x) => drawBrass(context, { x, y: 66, width: 17, height: 52 }));
  const brackets = [450, 510].map((x) => drawBrass(context, { x, y: 110, width: 40, height: 9 }));
  return [
    screw,
    posts,
    drawWoodenRing(context, { radius: 362, width: 13, color: '#d8b37c' }),
    drawWoodenRing(context, { radius: 379, width: 18, color: '#e0bc86' }),
    brackets,
  ];
}
