export const DESIGN_KINDS = ['invitation', 'saveTheDate', 'card'] as const;
export type DesignKind = (typeof DESIGN_KINDS)[number];

export const DESIGN_CATEGORIES = [
  'birthday',
  'thankYou',
  'babyShower',
  'wedding',
  'bridalShower',
  'graduation',
  'holiday',
  'gathering',
  'mothersDay',
  'fathersDay',
  'newBaby',
  'congratulations',
  'teacher',
  'getWell',
  'sympathy',
] as const;
export type DesignCategory = (typeof DESIGN_CATEGORIES)[number];

/** These divide the `birthday` and `holiday` categories. */
export const DESIGN_SUBCATEGORIES = [
  'childBirthday',
  'firstBirthday',
  'teenBirthday',
  'adultBirthday',
  'christmas',
  'hanukkah',
  'diwali',
  'eid',
  'lunarNewYear',
  'easter',
  'halloween',
  'thanksgiving',
  'newYear',
  'valentinesDay',
] as const;
export type DesignSubcategory = (typeof DESIGN_SUBCATEGORIES)[number];

export const DESIGN_COLLECTIONS = [
  'characters',
  'watercolour',
  'gouache',
  'paperCut',
  'linocut',
  'risograph',
  'embroidery',
  'foil',
  'letterpress',
  'collage',
] as const;
export type DesignCollection = (typeof DESIGN_COLLECTIONS)[number];
