import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const ICON_SIZE = 1024;
/** Android crops an adaptive icon to a shape inside its central two thirds. */
const ADAPTIVE_VIEW_BOX = '-190 -186 900 900';
const WREN_VIEW_BOX = '44 90 440 352';

function rasterizeLogo(svg: string, width: number): Sharp {
  return sharp(Buffer.from(svg), { density: 300 }).resize(width).png({ palette: true });
}

function setViewBox(svg: string, viewBox: string): string {
  return svg.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`);
}

/** Renders the app icon, the adaptive icon and the wren from `assets/logo.svg`. */
async function buildIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const squareLogo = logo.replace(/ rx="114"/, '');
  const mark = logo.replace(/<rect id="background"[^>]+>/, '');
  const outlinedMark = mark.replace('rx="11"', 'rx="11" stroke="#b9a8f0" stroke-width="6"');

  await rasterizeLogo(squareLogo, ICON_SIZE).removeAlpha().toFile('assets/icon.png');
  await rasterizeLogo(setViewBox(mark, ADAPTIVE_VIEW_BOX), ICON_SIZE).toFile(
    'assets/adaptive-icon.png',
  );
  await rasterizeLogo(setViewBox(outlinedMark, WREN_VIEW_BOX), 640).toFile('assets/wren.png');
}

void buildIcons();
