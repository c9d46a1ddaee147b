import type { DesignDocument } from '@/domain/design';

type DesignRevision = Pick<DesignDocument, 'id' | 'revision'>;

export const IMAGE_FILES = [
  'thumbnail.webp',
  'portrait.webp',
  'art.webp',
  'overlay.webp',
  'link-preview.jpg',
] as const;
export type ImageFile = (typeof IMAGE_FILES)[number];
export type DesignFile = ImageFile | 'template.json';

const SHORT_REVISION_LENGTH = 6;

/** URLs hold a prefix of the revision, because hashes in the index do not compress. */
export function getShortRevision({ revision }: DesignRevision): string {
  return revision.slice(0, SHORT_REVISION_LENGTH);
}

/** Returns an immutable URL. `baseUrl` is the catalogue function's, without a trailing slash. */
export function getDesignFileUrl(
  baseUrl: string,
  design: DesignRevision,
  file: DesignFile,
): string {
  return `${baseUrl}/designs/${design.id}/${getShortRevision(design)}/${file}`;
}

export function getLinkPreviewUrl(baseUrl: string, design: DesignRevision): string {
  return getDesignFileUrl(baseUrl, design, 'link-preview.jpg');
}
