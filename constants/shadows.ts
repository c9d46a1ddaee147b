const light = {
  artwork: '0 1px 1.5px #23123c42, 0 4px 8px #23123c1f, 0 14px 26px -4px #23123c3d',
  thumbnail: '0 1px 1.5px #23123c47, 0 4px 8px #23123c29',
  surface: '0 2px 10px #3e1d730d',
  raised: '0 4px 16px #3e1d731a',
  floating: '0 8px 28px #3e1d732e',
  button: '0 6px 16px #6248c447',
};

const dark: Shadows = {
  artwork: '0 0 0 0.5px #ffffff29, 0 4px 8px #0000004d, 0 14px 26px -4px #00000099',
  thumbnail: '0 0 0 0.5px #ffffff29, 0 4px 8px #00000066',
  surface: '0 0 0 #00000000',
  raised: '0 4px 16px #0000004d',
  floating: '0 8px 28px #00000080',
  button: '0 6px 16px #0000004d',
};

/** Values for the `boxShadow` style. */
export type Shadows = typeof light;

export const SHADOWS = { light, dark };
