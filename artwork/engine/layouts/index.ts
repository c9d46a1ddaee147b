import { arrangeBalloonArch, arrangeFloralArch } from './archLayouts';
import {
  arrangeBottomBorder,
  arrangeCornerSprays,
  arrangeSideCascade,
  arrangeTopGarland,
  arrangeWreath,
} from './clusterLayouts';
import {
  arrangeArchLabel,
  arrangeHalfPattern,
  arrangeMirrorFrame,
  arrangeNotchedLabel,
  arrangeOvalLabel,
  arrangeRows,
} from './patternLayouts';
import { arrangeArchPoster, arrangeGingham, arrangeMedallion, arrangeRays } from './posterLayouts';
import { arrangeClothesline, arrangePendants, arrangeSeascape, arrangeStage } from './sceneLayouts';

export const LAYOUTS = {
  archLabel: arrangeArchLabel,
  archPoster: arrangeArchPoster,
  balloonArch: arrangeBalloonArch,
  bottomBorder: arrangeBottomBorder,
  clothesline: arrangeClothesline,
  cornerSprays: arrangeCornerSprays,
  floralArch: arrangeFloralArch,
  gingham: arrangeGingham,
  halfPattern: arrangeHalfPattern,
  medallion: arrangeMedallion,
  mirrorFrame: arrangeMirrorFrame,
  notchedLabel: arrangeNotchedLabel,
  ovalLabel: arrangeOvalLabel,
  pendants: arrangePendants,
  rays: arrangeRays,
  rows: arrangeRows,
  seascape: arrangeSeascape,
  sideCascade: arrangeSideCascade,
  stage: arrangeStage,
  topGarland: arrangeTopGarland,
  wreath: arrangeWreath,
};
export type LayoutId = keyof typeof LAYOUTS;
