import {
  insetBox,
  transformPoints,
  type Point,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { memoize } from '@/artwork/engine/core/memoize';
import { getItem } from '@/artwork/engine/core/random';
import type { BitmapSource } from '@/artwork/engine/designSource';
import { CARD_SIZE, type BitmapLayer, type Box } from '@/domain/design';
import { normalizeSearchText } from '@/domain/searchText';
import { createBiped, type BipedCharacter } from './biped';
import type { Drawing } from './drawing';
import { findPartOrigin } from './drawingTree';
import { createFreeform, type FreeformCharacter } from './freeform';
import { formatPainting, measurePainting, rasterizePainting, type Painting } from './painting';

export type Character = BipedCharacter | FreeformCharacter;

/** An object or a piece of lettering, drawn around the origin at the size at which cards show it. */
export interface Prop extends Painting {
  /** Unique; the name of its bitmap. */
  id: string;
}

/** A character or a prop on a transparent background. */
interface Sprite {
  bitmap: BitmapSource;
  /** The area that the bitmap covers, in the coordinates of its drawing. */
  box: Box;
}

/** Characters stay sharp up to a scale of about 1.6. */
const PIXELS_PER_UNIT = { character: 1.6, prop: 1.1 };
/** Leaves room for rough and blurred edges. */
const PADDING = 14;
const DEFAULT_PORTRAIT_SIZE = 270;
/** Portraits are round, and the corners of a sprite are mostly empty. */
const FULL_FIGURE_DIAGONAL_RATIO = 0.87;
const WEBP_OPTIONS = { quality: 78, alphaQuality: 75, smartSubsample: true };

function createSprite(file: string, painting: Painting, pixelsPerUnit: number): Sprite {
  const box = insetBox(measurePainting(painting), -PADDING);
  const formatSvg = (): string => formatPainting(painting, box, { hasGrain: false });
  async function render(): Promise<Buffer> {
    const image = await rasterizePainting(formatSvg(), Math.round(box.width * pixelsPerUnit));
    return image.webp(WEBP_OPTIONS).toBuffer();
  }
  return { box, bitmap: { file, getFingerprint: formatSvg, render } };
}

function drawCharacter(character: Character): Drawing {
  return 'outfit' in character ? createBiped(character) : createFreeform(character);
}

const getSprite = memoize((figure: Character | Prop): Sprite => {
  if (!('species' in figure))
    return createSprite(`props/${figure.id}.webp`, figure, PIXELS_PER_UNIT.prop);
  const file = `characters/${normalizeSearchText(figure.name).replaceAll(' ', '-')}.webp`;
  return createSprite(file, { drawing: drawCharacter(figure) }, PIXELS_PER_UNIT.character);
});

export function getSpriteBitmap(figure: Character | Prop): BitmapSource {
  return getSprite(figure).bitmap;
}

/** `transform` maps the figure's coordinates to the card's. */
export function createSpriteLayer(figure: Character | Prop, transform: Transform): BitmapLayer {
  const { bitmap, box } = getSprite(figure);
  const { scale = 1, rotation, isFlipped } = transform;
  const [centerX, centerY] = getItem(
    transformPoints([[box.x + box.width / 2, box.y + box.height / 2]], transform),
    0,
  );
  const width = Math.round(box.width * scale);
  const height = Math.round(box.height * scale);
  return {
    type: 'bitmap',
    file: bitmap.file,
    box: { x: Math.round(centerX - width / 2), y: Math.round(centerY - height / 2), width, height },
    rotation,
    isFlipped,
  };
}

/** Returns the square that the portrait shows, in the coordinates of the character's drawing. */
function getPortraitSquare(character: Character): { center: Point; size: number } {
  const { name, portraitSize = DEFAULT_PORTRAIT_SIZE } = character.species;
  if (portraitSize === 'fullFigure') {
    const { x, y, width, height } = getSprite(character).box;
    const size = Math.max(width, height, Math.hypot(width, height) * FULL_FIGURE_DIAGONAL_RATIO);
    return { center: [x + width / 2, y + height / 2], size };
  }
  const face = findPartOrigin(drawCharacter(character), 'face');
  if (!face) throw new Error(`Species "${name}" has no part named "face"`);
  return { center: face, size: portraitSize };
}

export function createPortraitLayer(character: Character): BitmapLayer {
  const { center, size } = getPortraitSquare(character);
  const scale = CARD_SIZE.width / size;
  const radius = CARD_SIZE.width / 2;
  return createSpriteLayer(character, {
    scale,
    offset: [radius - center[0] * scale, radius - center[1] * scale],
  });
}
