import { insetBox } from '@/artwork/engine/core/geometry';
import type { Box } from '@/domain/design';
import type { LayoutContext, LayoutElement } from './layout';
import { fitMotif } from './placement';
import { scatterFillers } from './scatter';

interface SlotOptions {
  box: Box;
  formatOutline: (box: Box) => string;
  /** Contains the drawn picture. It must lie inside the outline, so that a photo hides all of it. */
  pictureBox: Box;
}

/** Returns a photo slot over a picture of the theme's primary subject, which shows without a photo. */
export function placePhotoSlot(
  context: LayoutContext,
  { box, formatOutline, pictureBox }: SlotOptions,
): LayoutElement[] {
  const clipPath = formatOutline(box);
  const primary = fitMotif(context.theme.primarySubject, insetBox(pictureBox, 10));
  return [
    { type: 'panel', path: clipPath, surface: 'inset' },
    ...scatterFillers(context, { area: pictureBox, boundary: pictureBox, obstacles: [primary] }),
    primary,
    { type: 'photo', box, clipPath, rotation: 0 },
  ];
}
