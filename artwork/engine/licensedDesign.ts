import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { License } from '@/domain/design';
import type { DesignSource } from './designSource';
import {
  createSingleLayerDesign,
  FULL_SIZE_WIDTH,
  type SingleLayerDesign,
} from './singleLayerDesign';

/** An illustrator's or licensor's finished artwork. */
interface LicensedDesign extends SingleLayerDesign {
  license: License;
  /** A text-free 5:7 image, relative to the repository root. */
  imagePath: string;
}

export function createLicensedDesign({ imagePath, ...design }: LicensedDesign): DesignSource {
  return createSingleLayerDesign(design, {
    getFingerprint: () => readFileSync(imagePath, 'base64'),
    rasterize: () => Promise.resolve(sharp(imagePath).resize({ width: FULL_SIZE_WIDTH })),
  });
}
