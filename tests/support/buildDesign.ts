import type { Design } from '@/domain/design';

/** An exclusive birthday invitation that shares no theme, layout or composition with another. */
export function buildDesign(id: string, overrides: Partial<Design> = {}): Design {
  return {
    id,
    compositionId: id,
    theme: id,
    layout: id,
    title: '',
    kind: 'invitation',
    category: 'birthday',
    collection: null,
    tags: [],
    characters: [],
    colorway: null,
    supportsPhoto: false,
    isFeatured: false,
    premium: true,
    svgTemplateUrl: '',
    thumbUrl: '',
    placeholderColor: '#ffffff',
    ...overrides,
  };
}

export function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
