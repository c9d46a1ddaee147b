import type { DesignDefinition } from '@/domain/design';

/** A layer bitmap and the function that paints it. */
export interface BitmapSource {
  /** The `BitmapLayer.file` under which designs refer to the bitmap. */
  file: string;
  /**
   * Returns text that changes whenever the bitmap would, such as its SVG markup. The build calls
   * `render` only when the hash of this text differs from the recorded one.
   */
  getFingerprint: () => string;
  /** Returns the encoded WebP. Equal fingerprints give equal pixels. */
  render: () => Promise<Buffer>;
}

/** One design, as the artwork build consumes it. */
export interface DesignSource {
  definition: DesignDefinition;
  bitmaps: BitmapSource[];
}
