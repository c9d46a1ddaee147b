import { z } from 'zod';
import { designSchema, type Design, type DesignDocument } from './design';
import { getDesignFileUrl, getShortRevision, type DesignFile } from './designUrls';

/** A design without its URLs, which would add a third to the compressed index. */
export const indexEntrySchema = designSchema
  .omit({ svgTemplateUrl: true, thumbUrl: true, portraitUrl: true })
  .extend({ revision: z.string(), hasPortrait: z.boolean() });

export type IndexEntry = z.infer<typeof indexEntrySchema>;

export function createIndexEntry(design: DesignDocument): IndexEntry {
  return indexEntrySchema.parse({
    ...design,
    revision: getShortRevision(design),
    hasPortrait: design.portraitLayer !== undefined,
  });
}

export function addDesignUrls(
  { revision, hasPortrait, ...listing }: IndexEntry,
  baseUrl: string,
): Design {
  const getUrl = (file: DesignFile): string =>
    getDesignFileUrl(baseUrl, { id: listing.id, revision }, file);
  return {
    ...listing,
    svgTemplateUrl: getUrl('template.json'),
    thumbUrl: getUrl('thumbnail.webp'),
    portraitUrl: hasPortrait ? getUrl('portrait.webp') : undefined,
  };
}
