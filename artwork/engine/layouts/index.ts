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
import {
  arrangeArchPhoto,
  arrangePatternPhoto,
  arrangeSnapshot,
  arrangeWidePhoto,
  arrangeWreathPhoto,
} from './photoLayouts';
import { arrangeArchPoster, arrangeGingham, arrangeMedallion, arrangeRays } from './posterLayouts';
import { arrangeClothesline, arrangePendants, arrangeSeascape, arrangeStage } from './sceneLayouts';

export const LAYOUTS = {
  archLabel: arrangeArchLabel,
  archPhoto: arrangeArchPhoto,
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
  patternPhoto: arrangePatternPhoto,
  pendants: arrangePendants,
  rays: arrangeRays,
  rows: arrangeRows,
  seascape: arrangeSeascape,
  sideCascade: arrangeSideCascade,
  snapshot: arrangeSnapshot,
  stage: arrangeStage,
  topGarland: arrangeTopGarland,
  widePhoto: arrangeWidePhoto,
  wreath: arrangeWreath,
  wreathPhoto: arrangeWreathPhoto,
};
export type LayoutId = keyof typeof LAYOUTS;
