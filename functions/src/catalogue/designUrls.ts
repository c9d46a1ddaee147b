import type { DesignDocument } from '@/domain/design';

type DesignRevision = Pick<DesignDocument, 'id' | 'revision'>;

export const IMAGE_FILES = ['thumbnail.webp', 'art.webp', 'link-preview.jpg'] as const;
export type ImageFile = (typeof IMAGE_FILES)[number];
export type DesignFile = ImageFile | 'template.json';

/** Returns an immutable URL. `baseUrl` is the catalogue function's, without a trailing slash. */
export function getDesignFileUrl(
  baseUrl: string,
  design: DesignRevision,
  file: DesignFile,
): string {
  return `${baseUrl}/designs/${design.id}/${design.revision}/${file}`;
}

export function getLinkPreviewUrl(baseUrl: string, design: DesignRevision): string {
  return getDesignFileUrl(baseUrl, design, 'link-preview.jpg');
}
