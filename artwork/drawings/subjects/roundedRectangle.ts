import type { Shape } from '@/artwork/engine/techniques/subject';
import type { Box } from '@/domain/design';

export function createRoundedRectangle({ x, y, width, height }: Box, radius: number): Shape {
  const right = x + width;
  const bottom = y + height;
  return {
    outline: [
      `M${x + radius} ${y}`,
      `L${right - radius} ${y} Q${right} ${y} ${right} ${y + radius}`,
      `L${right} ${bottom - radius} Q${right} ${bottom} ${right - radius} ${bottom}`,
      `L${x + radius} ${bottom} Q${x} ${bottom} ${x} ${bottom - radius}`,
      `L${x} ${y + radius} Q${x} ${y} ${x + radius} ${y} Z`,
    ].join(' '),
  };
}
