import { isLicenseExpired, type DesignDocument } from '@/domain/design';
import type { ItemContent } from '@/domain/item';
import { RefusalError } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';

/**
 * Rejects with the refusal `designNotFound` unless the design is of the content's kind and in the
 * catalogue. An item that was sent with `sentDesignId` keeps it after its licence has expired.
 */
export async function loadUsableDesign(
  { loadDesign, getNow }: Dependencies,
  { kind, designId }: ItemContent,
  sentDesignId?: string,
): Promise<DesignDocument> {
  const design = await loadDesign(designId);
  if (design.kind !== kind || (designId !== sentDesignId && isLicenseExpired(design, getNow())))
    throw new RefusalError({ reason: 'designNotFound' });
  return design;
}
