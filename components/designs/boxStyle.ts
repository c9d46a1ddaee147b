import type { ImageStyle } from 'react-native';
import type { Box } from '@/domain/design';
import type { Size } from '@/domain/photo';

type BoxStyle = Pick<ImageStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** Positions `box` in percentages of `parent`, so that it scales with the parent view. */
export function getBoxStyle(box: Box, parent: Size): BoxStyle {
  return {
    position: 'absolute',
    left: `${(100 * box.x) / parent.width}%`,
    top: `${(100 * box.y) / parent.height}%`,
    width: `${(100 * box.width) / parent.width}%`,
    height: `${(100 * box.height) / parent.height}%`,
  };
}
