const light = {
  backgroundTop: '#ffffff',
  backgroundMiddle: '#f0f0ff',
  backgroundBottom: '#e9e6ff',
  heroStart: '#6e56cf',
  heroEnd: '#46299c',
  onHero: '#ffffff',
  heroAccent: '#ffeea3',
  heroFill: '#ffffff29',
  heroHighlight: '#ffffff12',
  surface: '#ffffff',
  surfaceRaised: '#ffffff',
  fill: '#ebe8f8',
  skeleton: '#e4e0f5',
  text: '#17131f',
  textMuted: '#57536a',
  placeholder: '#736d8a',
  divider: '#e4e0f2',
  inputBorder: '#837d9c',
  primary: '#6248c4',
  primaryTint: '#e6dffd',
  onPrimary: '#ffffff',
  disabled: '#d9d4ec',
  neutral: '#57536a',
  neutralTint: '#ebe8f8',
  error: '#b9232f',
  errorTint: '#fde8e9',
  success: '#276b2b',
  successTint: '#e0f3e3',
  warning: '#9a4a00',
  warningTint: '#ffefd4',
  rsvpYes: '#2f9e68',
  rsvpMaybe: '#f0a020',
  rsvpNo: '#e2566a',
  rsvpPending: '#d9d4ec',
  coral: '#a82a35',
  coralTint: '#ffe1df',
  turquoise: '#0b645f',
  turquoiseTint: '#d2f3ef',
  yellow: '#6f5600',
  yellowTint: '#fff1b8',
  orange: '#8f4400',
  orangeTint: '#ffe6c7',
  lilac: '#563cb4',
  lilacTint: '#e7dffb',
  tabBar: '#ffffffd6',
  toast: '#231a38',
  scrim: '#17131f73',
};

const dark: Colors = {
  backgroundTop: '#0b0b0f',
  backgroundMiddle: '#1b0033',
  backgroundBottom: '#3e1d73',
  heroStart: '#5a3fbb',
  heroEnd: '#331a70',
  onHero: '#ffffff',
  heroAccent: '#ffeea3',
  heroFill: '#ffffff29',
  heroHighlight: '#ffffff12',
  surface: '#231a38',
  surfaceRaised: '#4a3b73',
  fill: '#2f2449',
  skeleton: '#2f2449',
  text: '#fefefe',
  textMuted: '#bbb4cf',
  placeholder: '#9a92b5',
  divider: '#392e55',
  inputBorder: '#8f86ad',
  primary: '#b18aff',
  primaryTint: '#35245e',
  onPrimary: '#1e1630',
  disabled: '#453a66',
  neutral: '#bbb4cf',
  neutralTint: '#2f2449',
  error: '#ff8a80',
  errorTint: '#431c2d',
  success: '#7fd68f',
  successTint: '#1a372e',
  warning: '#ffb74d',
  warningTint: '#46312e',
  rsvpYes: '#52c98d',
  rsvpMaybe: '#ffb74d',
  rsvpNo: '#ff7d8c',
  rsvpPending: '#50446f',
  coral: '#ffb0aa',
  coralTint: '#502444',
  turquoise: '#86e6de',
  turquoiseTint: '#1a3d54',
  yellow: '#ffe66d',
  yellowTint: '#463a3c',
  orange: '#ffc57a',
  orangeTint: '#502f35',
  lilac: '#d2bfff',
  lilacTint: '#3a2a68',
  tabBar: '#1e1630e0',
  toast: '#4a3b73',
  scrim: '#000000a6',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const COLORS = { light, dark };

export const ACCENT_TONES = ['orange', 'lilac', 'coral', 'turquoise', 'yellow'] as const;

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone =
  (typeof ACCENT_TONES)[number] | 'primary' | 'neutral' | 'error' | 'success' | 'warning';

export const CONFETTI_COLORS = {
  yellow: '#ffd25e',
  turquoise: '#4ecdc4',
  coral: '#ff8585',
  lilac: '#b9a8f0',
  orange: '#ff9f1c',
};

/** Darkens or lightens folded paper of any colour. */
export const PAPER_SHADING = { shadow: '#00000024', highlight: '#ffffff14' };

/** A QR code is dark on light in both themes, because many scanners read no other. */
export const QR_CODE_COLORS = { dark: '#27145c', light: '#ffffff' };
