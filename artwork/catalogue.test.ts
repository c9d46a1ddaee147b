import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DESIGN_CATEGORIES, designSchema, designTemplateSchema } from '@/domain/design';
import { listLayerFiles, readDesignDocuments } from './build/documents';
import { LAYER_DIRECTORY } from './build/paths';
import { getContrastRatio } from './engine/core/color';

const designs = readDesignDocuments();

function hasNestedArray(value: unknown): boolean {
  if (Array.isArray(value) && value.some(Array.isArray)) return true;
  return typeof value === 'object' && value !== null && Object.values(value).some(hasNestedArray);
}

describe('the catalogue', () => {
  const compositions = designs.filter((design) => design.id === design.compositionId);

  it.each(DESIGN_CATEGORIES)('has at least five compositions in the %s category', (category) => {
    expect(
      compositions.filter((design) => design.category === category).length,
    ).toBeGreaterThanOrEqual(5);
  });

  it('gives every composition its own title', () => {
    const titles = compositions.map((design) => design.title);
    expect(titles).toEqual([...new Set(titles)]);
  });
});

describe.each(designs)('$id', (design) => {
  const fields = design.textBlocks.flatMap((block) => block.slots.map((slot) => slot.field));
  const colorways = designs.filter((other) => other.compositionId === design.compositionId);

  it('satisfies the index and template schemas', () => {
    expect(
      designSchema.safeParse({ ...design, svgTemplateUrl: '', thumbUrl: '' }).error,
    ).toBeUndefined();
    expect(
      designTemplateSchema.safeParse({ ...design, designId: design.id, artUrl: '' }).error,
    ).toBeUndefined();
  });

  it('has no nested array, which Firestore rejects', () => {
    expect(hasNestedArray(design)).toBe(false);
  });

  it('refers only to layer files that exist', () => {
    expect(
      listLayerFiles(design).filter((file) => !existsSync(join(LAYER_DIRECTORY, file))),
    ).toEqual([]);
  });

  it('has one photo layer and the tag "photo" exactly if it supports a photo', () => {
    expect({
      layerCount: design.layers.filter((layer) => layer.type === 'photo').length,
      isTagged: design.tags.includes('photo'),
    }).toEqual({ layerCount: design.supportsPhoto ? 1 : 0, isTagged: design.supportsPhoto });
  });

  it('has slots for the title, date and time, location and host', () => {
    expect(fields).toEqual(expect.arrayContaining(['title', 'dateTime', 'location', 'host']));
  });

  it('has sample text for each slot and for no other field', () => {
    expect(Object.keys(design.sampleText).sort()).toEqual([...fields].sort());
  });

  it('shows its default wording in its sample text', () => {
    const { overline, footer, replyPrompt = '' } = design.defaultWording;
    expect(design.sampleText.overline).toBe(overline);
    expect(design.sampleText.footer).toBe(footer);
    expect(design.sampleText.host?.slice(0, replyPrompt.length)).toBe(replyPrompt);
  });

  it('belongs to a composition whose first colourway has the composition id', () => {
    expect(colorways[0]?.id).toBe(design.compositionId);
  });

  it('names its colourway only if its composition has several', () => {
    expect(design.colorway !== null).toBe(colorways.length > 1);
  });

  it('has an envelope colour with 4.5:1 contrast against white, the liner and the tint', () => {
    const { envelope, liner, tint } = design.colors;
    for (const background of ['#ffffff', liner, tint]) {
      expect(getContrastRatio(envelope, background)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
