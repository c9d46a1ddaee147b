import { BLEED_BOX, type Markup } from './markup';
import type { PaintContext } from './paintContext';

const FILTER_REGIONS = {
  canvas: `filterUnits="userSpaceOnUse" x="${BLEED_BOX.x}" y="${BLEED_BOX.y}" width="${BLEED_BOX.width}" height="${BLEED_BOX.height}"`,
  boundingBox: 'x="-40%" y="-40%" width="190%" height="190%"',
};

interface Filter {
  /** A primitive without an `in` attribute reads the result of the previous one. */
  primitives: Markup;
  /** `boundingBox` is faster for small shapes. The default is `canvas`. */
  region?: keyof typeof FILTER_REGIONS;
  blendMode?: 'normal' | 'multiply' | 'hard-light';
}

interface Noise {
  /** One frequency, or separate ones for x and y. */
  frequency: number | readonly [x: number, y: number];
  octaveCount: number;
  seed: number;
}

export function applyFilter(
  context: PaintContext,
  { primitives, region = 'canvas', blendMode = 'normal' }: Filter,
  markup: Markup,
): Markup {
  const id = context.createId();
  return [
    [
      `<filter id="${id}" ${FILTER_REGIONS[region]} color-interpolation-filters="sRGB">`,
      primitives,
      '</filter>',
    ],
    [`<g filter="url(#${id})" style="mix-blend-mode:${blendMode}">`, markup, '</g>'],
  ];
}

export function applyBlur(context: PaintContext, deviation: number, markup: Markup): Markup {
  return applyFilter(
    context,
    { primitives: `<feGaussianBlur stdDeviation="${deviation}"/>` },
    markup,
  );
}

function createNoise({ frequency, octaveCount, seed }: Noise): string {
  return `<feTurbulence type="fractalNoise" baseFrequency="${[frequency].flat().join(' ')}" numOctaves="${octaveCount}" seed="${seed}" result="noise"/>`;
}

/** Writes opaque greyscale noise with a mean of 0.5 to `result`. */
export function createGreyNoise(result: string, noise: Noise): Markup {
  return [
    createNoise(noise),
    `<feColorMatrix values="0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 1" result="${result}"/>`,
  ];
}

/** Displaces the source graphic by noise, by up to half of `scale`. */
export function roughenSource(scale: number, noise: Noise): Markup {
  return [
    createNoise(noise),
    `<feDisplacementMap in="SourceGraphic" in2="noise" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/>`,
  ];
}

/** For `inputs` a and b, writes `product * a * b + first * a + second * b + offset` to `result`. */
export function combineImages(
  result: string,
  options: {
    inputs: readonly [string, string];
    product?: number;
    first?: number;
    second?: number;
    offset?: number;
  },
): string {
  const { inputs, product = 0, first = 0, second = 0, offset = 0 } = options;
  return `<feComposite in="${inputs[0]}" in2="${inputs[1]}" operator="arithmetic" k1="${product}" k2="${first}" k3="${second}" k4="${offset}" result="${result}"/>`;
}

/**
 * Lights the alpha channel of the previous result as a height map, from the upper left. The
 * elevation of 30 degrees maps a flat surface to 50% grey, the identity of hard-light blending.
 */
export function lightSurface(surfaceScale: number): string {
  return `<feDiffuseLighting surfaceScale="${surfaceScale}" lighting-color="#fff"><feDistantLight azimuth="230" elevation="30"/></feDiffuseLighting>`;
}

/** Lights noise as a height map whose peaks are `depth` high. */
export function lightNoise(depth: number, noise: Noise): Markup {
  return [createNoise(noise), lightSurface(depth)];
}

/** Maps each channel of the previous result through a table of evenly spaced output values. */
export function remapChannels(
  result: string,
  { red, green, blue }: Record<'red' | 'green' | 'blue', string>,
): string {
  return `<feComponentTransfer result="${result}"><feFuncR type="table" tableValues="${red}"/><feFuncG type="table" tableValues="${green}"/><feFuncB type="table" tableValues="${blue}"/></feComponentTransfer>`;
}
