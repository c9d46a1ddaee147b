import type { Path } from 'fontkit';
import { CARD_FONT_PATHS } from '@/functions/src/images/cardFontPaths';
import { openFont } from '@/functions/src/images/openFont';
import { samplePath, type Polyline } from './core/geometry';
import { getItem } from './core/random';

const FONT_PATHS = {
  ...CARD_FONT_PATHS,
  Sacramento_400Regular:
    require.resolve('@expo-google-fonts/sacramento/400Regular/Sacramento_400Regular.ttf'),
};

/** One line of fixed, decorative text. */
export interface Lettering {
  text: string;
  fontId: keyof typeof FONT_PATHS;
  fontSize: number;
  /** The horizontal centre of the line. */
  x: number;
  /** The baseline at `x`. */
  y: number;
  trackingEm?: number;
  /** Bends the baseline into an arch of this radius. */
  arcRadius?: number;
  /** Tilts alternate glyphs left and right by up to this many degrees. */
  tilt?: number;
}

interface LetteringStyle {
  /** An SVG paint, or a list of paints that the glyphs cycle through. */
  fill: string | readonly string[];
  /** Further attributes of the enclosing group, such as a stroke or a filter. */
  attributes?: string;
}

const BASELINE_SHIFT_EM_PER_DEGREE = 0.006;

/** Returns the path of each visible glyph in canvas coordinates. */
function positionGlyphs(lettering: Lettering): Path[] {
  const { text, fontId, fontSize, x, y, trackingEm = 0, arcRadius = 0, tilt = 0 } = lettering;
  const font = openFont(FONT_PATHS[fontId]);
  const scale = fontSize / font.unitsPerEm;
  const tracking = trackingEm * fontSize;
  const { glyphs, positions } = font.layout(text, { liga: trackingEm === 0 && tilt === 0 });
  const advances = positions.map(({ xAdvance }) => xAdvance * scale);
  const lineWidth = advances.reduce((sum, advance) => sum + advance + tracking, -tracking);

  let cursor = -lineWidth / 2;
  const paths = glyphs.map((glyph, index) => {
    const advance = getItem(advances, index);
    const center = cursor + advance / 2;
    cursor += advance + tracking;
    const arcAngle = arcRadius ? center / arcRadius : 0;
    const glyphTilt = (index % 2 ? tilt : -tilt) * (0.7 + 0.3 * Math.sin(index * 5));
    return glyph.path
      .scale(scale, -scale)
      .translate(-advance / 2, glyphTilt * fontSize * BASELINE_SHIFT_EM_PER_DEGREE)
      .rotate(arcAngle + (glyphTilt * Math.PI) / 180)
      .translate(
        x + (arcRadius ? Math.sin(arcAngle) * arcRadius : center),
        y + (1 - Math.cos(arcAngle)) * arcRadius,
      );
  });
  return paths.filter((path) => path.commands.length > 0);
}

/** Returns the line as SVG paths, so that it needs no font and the artwork's filters apply to it. */
export function drawLettering({
  fill,
  attributes = '',
  ...lettering
}: Lettering & LetteringStyle): string {
  const fills = [fill].flat();
  const paths = positionGlyphs(lettering).map(
    (path, index) => `<path d="${path.toSVG()}" fill="${getItem(fills, index)}"/>`,
  );
  return `<g ${attributes}>${paths.join('')}</g>`;
}

/** Returns the closed contours of each visible glyph in canvas coordinates. */
export function getGlyphContours(lettering: Lettering): Polyline[][] {
  return positionGlyphs(lettering).map((path) => path.toSVG().split(/(?=M)/).map(samplePath));
}
