import type { DesignColors } from '@/domain/design';

/** The colours of a page or an email. Each is `#rrggbb`, which every mail client supports. */
export interface Theme extends DesignColors {
  envelopeLight: string;
  envelopeDark: string;
  backdrop: string;
  paper: string;
  border: string;
  text: string;
  muted: string;
  error: string;
}

const PAPER = '#fffdf8';

function blendColors(
  first: string,
  second: string,
  blendChannels: (first: number, second: number) => number,
): string {
  const secondChannels = Buffer.from(second.slice(1), 'hex');
  const channels = Buffer.from(first.slice(1), 'hex').map((channel, index) =>
    Math.round(blendChannels(channel, secondChannels.readUInt8(index))),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** `ratio` is the share of `to`, from 0 to 1. */
function mixColors(from: string, to: string, ratio: number): string {
  return blendColors(from, to, (start, end) => start + (end - start) * ratio);
}

/** Multiplies `color` by itself, which darkens it without making it grey. */
function darkenColor(color: string): string {
  return blendColors(color, color, (first, second) => (first * second) / 255);
}

export function createTheme(colors: DesignColors): Theme {
  const { envelope, tint } = colors;
  return {
    ...colors,
    envelopeLight: mixColors(envelope, '#ffffff', 0.06),
    envelopeDark: mixColors(envelope, '#000000', 0.1),
    backdrop: mixColors(darkenColor(tint), envelope, 0.03),
    paper: PAPER,
    border: mixColors(PAPER, envelope, 0.18),
    text: mixColors('#1e1e1e', envelope, 0.15),
    muted: mixColors('#505050', envelope, 0.15),
    error: '#b9232f',
  };
}

/** For pages and emails that belong to no design. */
export const BRAND_THEME: Theme = {
  ...createTheme({ envelope: '#6248c4', liner: '#ffeea3', accent: '#f4a261', tint: '#e9e6ff' }),
  envelopeLight: '#6e56cf',
  envelopeDark: '#46299c',
  backdrop: '#e6dffd',
  paper: '#ffffff',
  border: '#e4e0f2',
  text: '#17131f',
  muted: '#57536a',
};
