import type { DesignColors } from '@/domain/design';
import { SPRIG_PATH } from './sprigPath';

export const LINK_PREVIEW_SIZE = { width: 1200, height: 630 } as const;
/** The card lies inside the central square, to which some messaging apps crop the image. */
export const LINK_PREVIEW_CARD_BOX = { x: 470, y: 35, width: 400, height: 560 } as const;

/** Draws an open envelope whose pocket is 350 × 250 units, with its flap above the origin. */
function drawEnvelope({ envelope, liner, accent }: DesignColors): string {
  const sideFlapsPath = 'M0 0l160 122h30L350 0v250H0z';
  return `
    <pattern id="liner" width="36" height="36" patternUnits="userSpaceOnUse" patternTransform="rotate(28)">
      <rect width="36" height="36" fill="${liner}"/>
      <path d="${SPRIG_PATH}" fill="${envelope}"/>
      <path d="${SPRIG_PATH}" fill="${envelope}" transform="rotate(180 18 18)"/>
      <circle cx="27" cy="9" r="2" fill="${accent}"/>
      <circle cx="9" cy="27" r="2" fill="${accent}"/>
    </pattern>
    <path d="M0 250V-10l152-136q23-18 46 0L350-10V250z" fill="${envelope}"/>
    <path d="M13 160V-6l146-128q16-13 32 0L337-6V160z" fill="url(#liner)"/>
    <rect width="350" height="160" opacity="0.07"/>
    <path d="${sideFlapsPath}" fill="${envelope}"/>
    <path d="${sideFlapsPath}" opacity="0.12"/>
    <path d="M1 249l152-134q22-16 44 0l152 134z" fill="${envelope}" stroke="#fff" stroke-opacity="0.13"/>`;
}

/** Returns an SVG document of a card's tint, its open envelope and its shadow. */
export function drawLinkPreviewBackground(colors: DesignColors): string {
  const { x, y, width, height } = LINK_PREVIEW_CARD_BOX;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${LINK_PREVIEW_SIZE.width}" height="${LINK_PREVIEW_SIZE.height}">
    <radialGradient id="light" cx="0.25" cy="0" r="0.9">
      <stop stop-color="#fff" stop-opacity="0.6"/>
      <stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <filter id="shadow" x="-15%" y="-15%" width="130%" height="130%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="8" stdDeviation="10" flood-opacity="0.3"/>
    </filter>
    <rect width="100%" height="100%" fill="${colors.tint}"/>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <g filter="url(#shadow)">
      <g transform="translate(290 280) rotate(-12) scale(1.2)">${drawEnvelope(colors)}</g>
    </g>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" filter="url(#shadow)"/>
  </svg>`;
}
