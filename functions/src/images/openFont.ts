import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

export function openFont(path: string): Font {
  const font = create(readFileSync(path));
  if ('fonts' in font) throw new Error(`path ${path} is a font collection, expected a single font`);
  return font;
}
