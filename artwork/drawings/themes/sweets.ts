import { cake } from '@/artwork/drawings/subjects/cake';
import {
  gumballMachine,
  jellyBeans,
  macaronTrio,
  twistCandy,
} from '@/artwork/drawings/subjects/candyCounter';
import { confetti, gift, star } from '@/artwork/drawings/subjects/party';
import { parlorSundae } from '@/artwork/drawings/subjects/sundae';
import {
  cupcake,
  doughnut,
  iceCreamCone,
  icePop,
  lollipop,
} from '@/artwork/drawings/subjects/sweets';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SWEETS_THEME: Theme = {
  name: 'Sweets',
  tags: ['sweets', 'treats', 'dessert', 'candy', 'sprinkles', 'kids'],
  primarySubject: iceCreamCone,
  focalSubjects: [iceCreamCone, doughnut, cupcake, icePop, lollipop],
  fillers: [confetti, star],
  groundSubjects: [cupcake, doughnut, icePop, cake, lollipop, gift, iceCreamCone],
};

/** The subjects of the candy shop compositions. */
export const CANDY_SHOP_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: parlorSundae,
  focalSubjects: [doughnut, gumballMachine, twistCandy, cupcake, lollipop, macaronTrio],
  fillers: [jellyBeans, star],
  groundSubjects: [gumballMachine, macaronTrio, cupcake, icePop, doughnut, lollipop],
};

/** A subset that limits the number of risograph bitmaps. */
export const SWEETS_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [iceCreamCone, twistCandy, icePop, lollipop, cupcake],
  groundSubjects: [cupcake],
};
