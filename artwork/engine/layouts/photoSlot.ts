import { insetBox } from '@/artwork/engine/core/geometry';
import type { Box } from '@/domain/design';
import type { LayoutContext, LayoutElement } from './layout';
import { createMask } from './mask';
import { fitMotif } from './placement';
import { createMosaicTiers, scatterMotifs } from './scatter';

interface SlotOptions {
  box: Box;
  formatOutline: (box: Box) => string;
  /** Contains the primary subject. It must lie inside the outline, so that a photo hides all of it. */
  pictureBox: Box;
}

/** Returns a photo slot over the primary subject within a pattern, which show without a photo. */
export function placePhotoSlot(
  context: LayoutContext,
  { box, formatOutline, pictureBox }: SlotOptions,
): LayoutElement[] {
  const clipPath = formatOutline(box);
  const primary = fitMotif(
    context.theme.primarySubject,
    insetBox(pictureBox, pictureBox.width * 0.1),
  );
  return [
    { type: 'panel', path: clipPath, surface: 'inset' },
    ...scatterMotifs(context, {
      area: box,
      mask: createMask(clipPath, 14),
      obstacles: [primary, { ...primary, size: primary.size * 1.08 }],
      tiers: createMosaicTiers(context.theme, box.width * 0.25),
    }),
    primary,
    { type: 'photo', box, clipPath, rotation: 0 },
  ];
}
