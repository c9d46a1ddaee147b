import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { CARD_SIZE, type License } from '@/domain/design';
import type { DesignSource } from './designSource';
import {
  createSingleLayerDesign,
  FULL_SIZE_WIDTH,
  type SingleLayerDesign,
} from './singleLayerDesign';

const FULL_SIZE_HEIGHT = (FULL_SIZE_WIDTH * CARD_SIZE.height) / CARD_SIZE.width;

/** An illustrator's or licensor's finished artwork. */
interface LicensedDesign extends SingleLayerDesign {
  license: License;
  /** A text-free image, relative to the repository root. It is cropped to 5:7 around its centre. */
  imagePath: string;
}

export function createLicensedDesign({ imagePath, ...design }: LicensedDesign): DesignSource {
  return createSingleLayerDesign(design, {
    getFingerprint: () => readFileSync(imagePath, 'base64'),
    rasterize: () =>
      Promise.resolve(sharp(imagePath).autoOrient().resize(FULL_SIZE_WIDTH, FULL_SIZE_HEIGHT)),
  });
}
