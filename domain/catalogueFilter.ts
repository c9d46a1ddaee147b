import type { Design } from './design';
import type {
  DesignCategory,
  DesignCollection,
  DesignKind,
  DesignSubcategory,
} from './designCategories';

export interface CatalogueFilter {
  kind: DesignKind;
  category?: DesignCategory;
  subcategory?: DesignSubcategory;
  collection?: DesignCollection;
  isFree?: boolean;
  hasPhoto?: boolean;
}

function matchesFilter(
  design: Design,
  { kind, category, subcategory, collection, isFree, hasPhoto }: CatalogueFilter,
): boolean {
  return (
    design.kind === kind &&
    (!category || design.category === category) &&
    (!subcategory || design.subcategory === subcategory) &&
    (!collection || design.collection === collection) &&
    (!isFree || !design.premium) &&
    (!hasPhoto || design.supportsPhoto)
  );
}

/** Keeps the designs that match `filter`, and of those only the first colourway of a composition. */
export function filterCompositions(designs: Design[], filter: CatalogueFilter): Design[] {
  const compositionIds = new Set<string>();
  return designs.filter((design) => {
    if (compositionIds.has(design.compositionId) || !matchesFilter(design, filter)) return false;
    compositionIds.add(design.compositionId);
    return true;
  });
}
