import type { Sharp } from 'sharp';

interface ImageVariant {
  /** In pixels. */
  width: number;
  contentType: string;
  encode: (image: Sharp) => Sharp;
}

/** The JPEG is for emails and for browsers without AVIF. */
export const CARD_IMAGE_FILES = ['card.jpg', 'card.avif', 'card-large.avif'] as const;
export type CardImageFile = (typeof CARD_IMAGE_FILES)[number];

export const IMAGE_VARIANTS: Record<CardImageFile, ImageVariant> = {
  'card.jpg': {
    width: 720,
    contentType: 'image/jpeg',
    encode: (image) => image.jpeg({ quality: 80, chromaSubsampling: '4:4:4' }),
  },
  'card.avif': {
    width: 640,
    contentType: 'image/avif',
    encode: (image) => image.avif({ quality: 40, effort: 2 }),
  },
  'card-large.avif': {
    width: 1000,
    contentType: 'image/avif',
    encode: (image) => image.avif({ quality: 55, effort: 2 }),
  },
};
