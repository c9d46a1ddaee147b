import type { DesignDefinition } from '@/domain/design';
import type { Occasion } from './occasion';

/** What the catalogue says about a composition, however it is drawn. */
export interface CompositionListing {
  /** Events store it, so it must never change once it is published. */
  id: string;
  title: string;
  /** Shared by all colourways, so it names no colour that differs between them. */
  altText: string;
  occasion: Occasion;
  /** Search tags, added to those of the theme or world and of the colourway. */
  tags?: string[];
  isPremium?: boolean;
  isFeatured?: boolean;
}

type Listing = Pick<
  DesignDefinition,
  | 'compositionId'
  | 'kind'
  | 'category'
  | 'subcategory'
  | 'title'
  | 'altText'
  | 'tags'
  | 'premium'
  | 'isFeatured'
>;

export function createListing(composition: CompositionListing, sharedTags: string[]): Listing {
  const {
    id,
    title,
    altText,
    occasion,
    tags = [],
    isPremium = false,
    isFeatured = false,
  } = composition;
  return {
    compositionId: id,
    kind: occasion.kind,
    category: occasion.category,
    subcategory: occasion.subcategory,
    title,
    altText,
    tags: [...new Set([...tags, ...sharedTags])],
    premium: isPremium,
    isFeatured,
  };
}

/** The first colourway has the composition's id. Every other one appends its name. */
export function getDesignId(
  compositionId: string,
  colorwayName: string,
  colorwayIndex: number,
): string {
  if (colorwayIndex === 0) return compositionId;
  return `${compositionId}-${colorwayName.toLowerCase().replaceAll(' ', '-')}`;
}
