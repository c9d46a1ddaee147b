import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { WINTER_THEME } from '@/artwork/drawings/themes/winter';
import { containsPoint } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import { LAYOUTS } from './index';
import { getCoveredPoints } from './placement';

const theme = { ...WINTER_THEME, pendants: SKY_THEME.pendants };

describe.each(Object.entries(LAYOUTS))('the %s layout', (_, arrangeTheme) => {
  const { elements, textAreas } = arrangeTheme({ theme, random: createRandom('seed') });

  it('gives the same arrangement for the same seed', () => {
    expect(arrangeTheme({ theme, random: createRandom('seed') }).elements).toEqual(elements);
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
