import { getShadowColor } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import type { Lettering } from '@/artwork/engine/lettering';

interface ArchedRibbonOptions extends Pick<Lettering, 'text' | 'fontId' | 'fontSize'> {
  id: string;
  ribbonColor: string;
  textColor: string;
}

/** A lettered ribbon 740 units wide. The origin is the centre of its band. */
export function createArchedRibbon({
  id,
  ribbonColor,
  textColor,
  ...lettering
}: ArchedRibbonOptions): Prop {
  return {
    id,
    drawing: {
      tails: {
        shape: '250,2! 372,34! 334,68! 346,120! 230,88!',
        fill: getShadowColor(ribbonColor, 0.7),
        copies: [{}, { isFlipped: true }],
      },
      folds: {
        shape: '284,76! 230,88! 236,60!',
        fill: getShadowColor(ribbonColor, 1.8),
        copies: [{}, { isFlipped: true }],
      },
      band: {
        shape: 'M-304 -20Q0 -88 304 -20L284 78Q0 16 -284 78Z',
        fill: ribbonColor,
        shadowWidth: 6,
      },
    },
    headlines: [
      { ...lettering, x: 0, y: lettering.fontSize * 0.27, arcRadius: 1350, fill: textColor },
    ],
  };
}
