import { ACCENT_TONES, COLORS, type ColorName } from './colors';

const BACKGROUNDS: ColorName[] = [
  'backgroundTop',
  'backgroundMiddle',
  'backgroundBottom',
  'surface',
  'fill',
];
const TONES = [...ACCENT_TONES, 'primary', 'neutral', 'error', 'success', 'warning'] as const;
const TINTS = TONES.map((tone) => `${tone}Tint` as const);

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...BACKGROUNDS, ...TINTS, 'surfaceRaised']],
  ['textMuted', [...BACKGROUNDS, ...TINTS, 'disabled']],
  ['placeholder', ['surface']],
  ['primary', [...BACKGROUNDS, 'errorTint', 'successTint', 'warningTint']],
  ['error', [...BACKGROUNDS, 'lilacTint']],
  ['onPrimary', ['primary', 'error']],
  ['onHero', ['heroStart', 'heroEnd', 'toast']],
  ['heroAccent', ['heroStart', 'heroEnd', 'toast']],
  ...TONES.map((tone): [ColorName, ColorName[]] => [tone, [`${tone}Tint`, 'surface']]),
];

/** Returns the relative luminance, as WCAG 2 defines it, of a `#rrggbb` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_, colors) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)('gives %s text a contrast of 4.5:1', (name, backgrounds) => {
    const failures = backgrounds
      .map((background) => ({
        background,
        ratio: getContrastRatio(colors[name], colors[background]),
      }))
      .filter(({ ratio }) => ratio < 4.5);

    expect(failures).toEqual([]);
  });
});
