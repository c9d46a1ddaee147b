import { createBespokeDesign } from '@/artwork/engine/bespoke/composition';
import type { DesignSource } from '@/artwork/engine/designSource';
import { AROUND_THE_SUN } from './aroundTheSun';
import { FOLK_GARDEN } from './folkGarden';
import { GIVE_THANKS } from './giveThanks';
import { LETS_ROLL } from './letsRoll';
import { MAIN_SQUEEZE } from './mainSqueeze';
import { MIDNIGHT_TOAST } from './midnightToast';
import { OVER_THE_MOON } from './overTheMoon';
import { PRESSED_PEONY } from './pressedPeony';
import { ROSE_WREATH } from './roseWreath';
import { WINTER_VILLAGE } from './winterVillage';

export const BESPOKE_DESIGNS: DesignSource[] = [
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
