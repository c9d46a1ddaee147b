import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { WINTER_THEME } from '@/artwork/drawings/themes/winter';
import { containsPoint, createRectangle, insetBox } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import { LAYOUTS } from './index';
import { createNumeral } from './numeral';
import { getCoveredPoints } from './placement';

const theme = { ...WINTER_THEME, pendants: SKY_THEME.pendants };

describe.each(Object.entries(LAYOUTS))('the %s layout', (_, arrangeTheme) => {
  const { elements, textAreas } = arrangeTheme({ theme, random: createRandom('seed'), age: 4 });

  it('gives the same arrangement for the same seed', () => {
    expect(arrangeTheme({ theme, random: createRandom('seed'), age: 4 }).elements).toEqual(
      elements,
    );
  });

  it('leaves no visible motif inside a text area', () => {
    for (const { box, surface } of textAreas) {
      const panelIndex = elements.findIndex(
        (element) => element.type === 'panel' && element.surface === surface,
      );
      const overlappingMotifs = elements
        .slice(panelIndex + 1)
        .filter((element) => element.type === 'motif')
        .filter((motif) => getCoveredPoints(motif).some((point) => containsPoint(box, point)));
      expect(overlappingMotifs.map((motif) => motif.subject.id)).toEqual([]);
    }
  });
});

it('names the theme list that a layout lacks', () => {
  expect(() => LAYOUTS.wreath({ theme: SKY_THEME, random: createRandom('seed') })).toThrow(
    'theme.sprigs',
  );
});

describe.each(['dieCutNumeral', 'discNumeral', 'floralNumeral', 'standingNumeral'] as const)(
  'the numeral of the %s layout',
  (layoutId) => {
    it('requires an age', () => {
      expect(() => LAYOUTS[layoutId]({ theme, random: createRandom('seed') })).toThrow(
        'context.age',
      );
    });
  },
);

it.each([1, 4, 10, 13, 50])('fits the numeral %i inside its box', (age) => {
  const box = { x: 100, y: 100, width: 800, height: 700 };
  const { bounds } = createNumeral(
    { theme, random: createRandom('seed'), age },
    { fontId: 'LilitaOne_400Regular', box },
  );
  expect(
    createRectangle(bounds).filter((corner) => !containsPoint(insetBox(box, -1), corner)),
  ).toEqual([]);
});
