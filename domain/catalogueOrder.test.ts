import { buildDesign, listIds } from '@/tests/support/buildDesign';
import { rankDesigns, separateLookAlikes } from './catalogueOrder';

describe('rankDesigns', () => {
  const designs = [
    buildDesign('plain'),
    buildDesign('featured', { isFeatured: true }),
    buildDesign('christmas', { category: 'holiday', subcategory: 'christmas', isFeatured: true }),
    buildDesign('thanksgiving', { category: 'holiday', subcategory: 'thanksgiving' }),
    buildDesign('easter', { category: 'holiday', subcategory: 'easter', isFeatured: true }),
  ];

  it('puts the nearest holidays first, then featured work, and a distant holiday last', () => {
    expect(listIds(rankDesigns(designs, '2027-11-05'))).toEqual([
      'thanksgiving',
      'christmas',
      'featured',
      'plain',
      'easter',
    ]);
  });
});

describe('separateLookAlikes', () => {
  it.each(['theme', 'layout'] as const)(
    'lets no equal %s share an edge in two columns',
    (field) => {
      const designs = [...'aaaabbbb'].map((value, index) =>
        buildDesign(`${index}`, { [field]: value }),
      );

      expect(separateLookAlikes(designs).map((design) => design[field])).toEqual([...'abbaabba']);
    },
  );

  it('keeps every design, in order, when all look alike', () => {
    const designs = Array.from({ length: 30 }, (_, index) =>
      buildDesign(`${index}`, { theme: 'Citrus' }),
    );

    expect(separateLookAlikes(designs)).toEqual(designs);
  });
});
