import { AROUND_THE_SUN } from '@/artwork/drawings/bespoke/aroundTheSun';
import { FOLK_GARDEN } from '@/artwork/drawings/bespoke/folkGarden';
import { GIVE_THANKS } from '@/artwork/drawings/bespoke/giveThanks';
import { LETS_ROLL } from '@/artwork/drawings/bespoke/letsRoll';
import { MAIN_SQUEEZE } from '@/artwork/drawings/bespoke/mainSqueeze';
import { MIDNIGHT_TOAST } from '@/artwork/drawings/bespoke/midnightToast';
import { OVER_THE_MOON } from '@/artwork/drawings/bespoke/overTheMoon';
import { PRESSED_PEONY } from '@/artwork/drawings/bespoke/pressedPeony';
import { ROSE_WREATH } from '@/artwork/drawings/bespoke/roseWreath';
import { WINTER_VILLAGE } from '@/artwork/drawings/bespoke/winterVillage';
import { createBespokeDesign } from '@/artwork/engine/bespoke/composition';

export const DESIGNS = [
  LETS_ROLL,
  MAIN_SQUEEZE,
  AROUND_THE_SUN,
  OVER_THE_MOON,
  FOLK_GARDEN,
  ROSE_WREATH,
  WINTER_VILLAGE,
  MIDNIGHT_TOAST,
  GIVE_THANKS,
  PRESSED_PEONY,
].map(createBespokeDesign);
