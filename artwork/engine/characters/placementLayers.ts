import { insetBox } from '@/artwork/engine/core/geometry';
import { formatArch, formatOval, formatRectangle } from '@/artwork/engine/layouts/outlines';
import type { Layer } from '@/domain/design';
import { COLORS } from './palette';
import { createSpriteLayer } from './sprite';
import type { FigurePlacement, PhotoPlacement } from './world';

const OUTLINE_FORMATTERS = { rectangle: formatRectangle, oval: formatOval, arch: formatArch };
const FRAME_WIDTH = 20;
const SHADOW_STYLE = { fill: COLORS.ink, opacity: 0.16 };

function createFigureLayers({ figure, shadowRadius, ...transform }: FigurePlacement): Layer[] {
  const sprite = createSpriteLayer(figure, transform);
  if (!shadowRadius) return [sprite];
  const [x, y] = transform.offset ?? [0, 0];
  const radiusY = Math.round(shadowRadius / 9);
  const path = formatOval({
    x: x - shadowRadius,
    y: y - radiusY,
    width: shadowRadius * 2,
    height: radiusY * 2,
  });
  return [{ type: 'shape', path, ...SHADOW_STYLE }, sprite];
}

function createPhotoLayers({ box, outline, frameColor, fill, picture }: PhotoPlacement): Layer[] {
  const formatOutline = OUTLINE_FORMATTERS[outline];
  const clipPath = formatOutline(box);
  const frame = insetBox(box, -FRAME_WIDTH);
  return [
    { type: 'shape', path: formatOutline({ ...frame, y: frame.y + 8 }), ...SHADOW_STYLE },
    { type: 'shape', path: formatOutline(frame), fill: frameColor },
    { type: 'shape', path: clipPath, fill },
    ...picture.map(({ figure, ...transform }) => ({
      ...createSpriteLayer(figure, transform),
      clipPath,
    })),
    { type: 'photo', box, clipPath, rotation: 0 },
  ];
}

export function createPlacementLayers(placement: FigurePlacement | PhotoPlacement): Layer[] {
  return 'figure' in placement ? createFigureLayers(placement) : createPhotoLayers(placement);
}
