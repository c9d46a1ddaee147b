export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

/** The horizontal margin of every screen. */
export const GUTTER = SPACING.lg;

export const RADII = { artwork: 2, sm: 12, md: 16, lg: 24, full: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 54,
  input: 56,
  listRow: 60,
  avatar: 40,
  icon: 20,
  smallIcon: 16,
  tabBar: 68,
};

export const CARD_ASPECT_RATIO = 5 / 7;
