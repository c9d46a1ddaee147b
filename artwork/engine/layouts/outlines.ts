// SVG path data for panels and rules.
import type { Box } from '@/domain/design';
import { CARD } from './layout';

export const formatRectangle = ({ x, y, width, height }: Box): string =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

export function formatArch({ x, y, width, height }: Box): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

export function formatOval({ x, y, width, height }: Box): string {
  const arc = `a${width / 2} ${height / 2} 0 0 1`;
  return `M${x} ${y + height / 2}${arc} ${width} 0${arc} ${-width} 0Z`;
}

export function formatNotchedRectangle({ x, y, width, height }: Box): string {
  const radius = 38;
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`;
}

/**
 * Returns the area of the card below `y`, with a top edge of `count` curves. A negative `depth`
 * gives scallops and a positive `depth` gives wave crests. `phase` shifts them, in curve widths.
 */
export function formatBand(y: number, { count = 14, depth = -40, phase = 0 } = {}): string {
  const pitch = CARD.width / count;
  const curve = `q${(pitch / 2).toFixed(1)} ${depth} ${pitch.toFixed(2)} 0`;
  // The other three edges lie outside the card, so that a stroke shows only along the top.
  const left = (-pitch * (1 + phase)).toFixed(1);
  return `M${left} ${y}${curve.repeat(count + 3)}V${CARD.height + 10}H${left}Z`;
}
