/**
 * The compositions that need a subscription, in every colourway. The bundled designs and at least
 * half of each category stay free.
 */
export const PREMIUM_COMPOSITION_IDS = [
  // Birthday
  'berry-sweet',
  'far-out',
  'flutter-by',
  'golden-candles',
  'heres-the-scoop',
  'make-a-wish',
  'piece-of-cake',
  'rainbow-days',
  'ships-ahoy',
  'sugar-rush',
  'the-bake-shop',
  // Baby shower
  'berry-patch',
  'moon-mobile',
  'stitched-posies',
  'sweet-as-honey',
  // Bridal shower
  'la-dolce-vita',
  'petal-canopy',
  // Wedding
  'amalfi',
  'gilded-vows',
  'midnight-garden',
  'pressed-peony',
  'rose-arbor',
  // Graduation
  'golden-laurels',
  'next-chapter',
  // Holiday
  'gilded-holly',
  'give-thanks',
  'midnight-toast',
  'trim-the-tree',
  // Gathering
  'al-fresco',
  'forest-floor',
  'sunflower-jug',
];
