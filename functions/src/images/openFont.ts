import { openSync, type Font } from 'fontkit';

export function openFont(path: string): Font {
  const font = openSync(path);
  if ('fonts' in font) throw new Error(`path ${path} is a font collection, expected a single font`);
  return font;
}
