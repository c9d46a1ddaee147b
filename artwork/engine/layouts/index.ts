import { arrangeBalloonArch, arrangeFloralArch } from './archLayouts';
import {
  arrangeConfetti,
  arrangeHeap,
  arrangeHeart,
  arrangePatternBands,
  arrangeSideColumn,
  arrangeSubjectBorder,
  arrangeSubjectRing,
} from './borderLayouts';
import {
  arrangeHexagonSprays,
  arrangeOvalCrest,
  arrangeTallMeadow,
  arrangeTwinVines,
} from './botanicalLayouts';
import {
  arrangeBottomBorder,
  arrangeCornerSprays,
  arrangeSideCascade,
  arrangeTopGarland,
  arrangeWreath,
} from './clusterLayouts';
import {
  arrangeCameoPhoto,
  arrangeHeartPhoto,
  arrangeInstantPhoto,
  arrangeScallopPhoto,
} from './framedPhotoLayouts';
import {
  arrangeColorBlocks,
  arrangePatchwork,
  arrangeShelves,
  arrangeWallpaper,
} from './gridLayouts';
import {
  arrangeDieCutNumeral,
  arrangeDiscNumeral,
  arrangeFloralNumeral,
  arrangeStandingNumeral,
} from './numeralLayouts';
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
import { arrangeHills, arrangeRainbowArches, arrangeShopfront } from './sceneryLayouts';
import {
  arrangeEnvelope,
  arrangePostageStamps,
  arrangeScallopFrame,
  arrangeTicket,
} from './stationeryLayouts';

/** A layout's doc comment names the optional theme lists that it requires. */
export const LAYOUTS = {
  archLabel: arrangeArchLabel,
  archPhoto: arrangeArchPhoto,
  archPoster: arrangeArchPoster,
  balloonArch: arrangeBalloonArch,
  bottomBorder: arrangeBottomBorder,
  cameoPhoto: arrangeCameoPhoto,
  clothesline: arrangeClothesline,
  colorBlocks: arrangeColorBlocks,
  confetti: arrangeConfetti,
  cornerSprays: arrangeCornerSprays,
  dieCutNumeral: arrangeDieCutNumeral,
  discNumeral: arrangeDiscNumeral,
  envelope: arrangeEnvelope,
  floralArch: arrangeFloralArch,
  floralNumeral: arrangeFloralNumeral,
  gingham: arrangeGingham,
  halfPattern: arrangeHalfPattern,
  heap: arrangeHeap,
  heart: arrangeHeart,
  heartPhoto: arrangeHeartPhoto,
  hexagonSprays: arrangeHexagonSprays,
  hills: arrangeHills,
  instantPhoto: arrangeInstantPhoto,
  medallion: arrangeMedallion,
  mirrorFrame: arrangeMirrorFrame,
  notchedLabel: arrangeNotchedLabel,
  ovalCrest: arrangeOvalCrest,
  ovalLabel: arrangeOvalLabel,
  patchwork: arrangePatchwork,
  patternBands: arrangePatternBands,
  patternPhoto: arrangePatternPhoto,
  pendants: arrangePendants,
  postageStamps: arrangePostageStamps,
  rainbowArches: arrangeRainbowArches,
  rays: arrangeRays,
  rows: arrangeRows,
  scallopFrame: arrangeScallopFrame,
  scallopPhoto: arrangeScallopPhoto,
  seascape: arrangeSeascape,
  shelves: arrangeShelves,
  shopfront: arrangeShopfront,
  sideCascade: arrangeSideCascade,
  sideColumn: arrangeSideColumn,
  snapshot: arrangeSnapshot,
  stage: arrangeStage,
  standingNumeral: arrangeStandingNumeral,
  subjectBorder: arrangeSubjectBorder,
  subjectRing: arrangeSubjectRing,
  tallMeadow: arrangeTallMeadow,
  ticket: arrangeTicket,
  topGarland: arrangeTopGarland,
  twinVines: arrangeTwinVines,
  wallpaper: arrangeWallpaper,
  widePhoto: arrangeWidePhoto,
  wreath: arrangeWreath,
  wreathPhoto: arrangeWreathPhoto,
};
export type LayoutId = keyof typeof LAYOUTS;
