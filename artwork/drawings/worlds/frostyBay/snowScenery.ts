import { FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { scatterItems, type Scatter } from '@/artwork/engine/characters/placement';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { containsPoint, insetBox, mapRange } from '@/artwork/engine/core/geometry';
import type { Box } from '@/domain/design';

const { navy, white } = COLORS;

const SNOWFLAKE_ARMS: Drawing = {
  arms: {
    line: ['0,0 0,-30', '-9,-25! 0,-16! 9,-25!'],
    stroke: white,
    width: 3.5,
    copies: mapRange(6, (index) => ({ rotation: index * 60 })),
  },
};

/** Draws one snowflake per `x,y,radius` point. */
export function createSnowflakes(points: string): Part {
  return {
    parts: SNOWFLAKE_ARMS,
    copies: parseSpline(points).map(({ point, size }, index) => ({
      offset: point,
      scale: size / 30,
      rotation: index * 17,
    })),
  };
}

export function createSnowfall({
  excludedArea,
  ...scatter
}: Scatter & { excludedArea?: Box }): Part {
  const flakes = scatterItems(scatter, ({ offset, random }) => ({
    center: offset,
    radius: random.getNumber(2.5, 6),
  }));
  return {
    shape: flakes.filter(
      ({ center }) => !excludedArea || !containsPoint(insetBox(excludedArea, -20), center),
    ),
    fill: white,
    opacity: 0.85,
  };
}

export function createSnowyFir(color: string): Drawing {
  return {
    tree: {
      shape: FIR_TREE,
      fill: color,
      markings: {
        snow: {
          shape: [
            '0,-300! 40,-236! 16,-226 2,-240! -14,-226 -40,-236!',
            '-50,-200! 50,-200! 50,-166! 26,-160 10,-176! -12,-160 -26,-174! -50,-164!',
            '-70,-110! 70,-110! 70,-72! 40,-64 22,-82! 0,-64 -22,-82! -42,-64 -70,-74!',
          ],
          fill: white,
          opacity: 0.92,
        },
      },
    },
  };
}

/** The origin is the centre of the base. */
export function createSnowPeak(color: string): Drawing {
  return {
    peak: {
      shape: '-260,0! -90,-190! 0,-300! 110,-170! 260,0!',
      fill: color,
      markings: {
        snowcap: {
          shape: '0,-310! 130,-160! 60,-186! 30,-150! -10,-196! -50,-160! -66,-190! -120,-170!',
          fill: white,
          opacity: 0.85,
        },
        shade: { shape: '0,-300! -20,-190! 10,-110! -40,0! -270,0!', fill: navy, opacity: 0.1 },
      },
    },
  };
}
