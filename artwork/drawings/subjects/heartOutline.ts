/** A heart that is 200 wide and centred on the origin. */
export const HEART_OUTLINE =
  'M0 -52 C18 -102 100 -96 100 -28 C100 22 40 58 0 94 C-40 58 -100 22 -100 -28 C-100 -96 -18 -102 0 -52 Z';
