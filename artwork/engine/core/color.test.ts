import { formatColor, getContrastRatio, mixColors, shadeColor } from './color';

it('rounds and clamps channels when it formats a colour', () => {
  expect(formatColor([-20, 15.6, 300])).toBe('#0010ff');
});

it('mixes two colours channel by channel', () => {
  expect(mixColors('#000000', '#ff8040', 0.5)).toBe('#804020');
});

it('lightens for a positive tone and darkens for a negative tone', () => {
  const [light, base, dark] = [0.4, 0, -0.4].map((tone) =>
    getContrastRatio(shadeColor('#e8879a', tone), '#000000'),
  );
  expect(light).toBeGreaterThan(base!);
  expect(dark).toBeLessThan(base!);
});

it.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#767676', 4.54],
  ['#336699', '#336699', 1],
])('gives %s and %s the WCAG contrast ratio %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected);
});
