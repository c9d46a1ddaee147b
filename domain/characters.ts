import type { Design } from './design';
import type { DesignKind } from './designCategories';

export interface CatalogueCharacter {
  /** The character's name, which is unique. */
  id: string;
  world: string;
  portraitUrl: string;
}

/** Returns the characters that appear on designs of `kind`, in the order of their portraits. */
export function listCharacters(designs: Design[], kind: DesignKind): CatalogueCharacter[] {
  const names = new Set(
    designs.flatMap((design) => (design.kind === kind ? design.characters : [])),
  );
  const charactersById = new Map<string, CatalogueCharacter>();
  for (const {
    characters: [id],
    theme,
    portraitUrl,
  } of designs) {
    if (id && portraitUrl && names.has(id))
      charactersById.set(id, { id, world: theme, portraitUrl });
  }
  return [...charactersById.values()];
}
