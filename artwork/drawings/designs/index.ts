import type { DesignSource } from '@/artwork/engine/designSource';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import { mixCompositions } from '@/artwork/engine/layered/mixCompositions';
import { AUTUMN_COMPOSITIONS } from './autumn';
import { BERRIES_COMPOSITIONS } from './berries';
import { CITRUS_COMPOSITIONS } from './citrus';
import { FRUIT_COMPOSITIONS } from './fruit';
import { GARDEN_COMPOSITIONS } from './garden';
import { GRADUATION_COMPOSITIONS } from './graduation';
import { HALLOWEEN_COMPOSITIONS } from './halloween';
import { HANUKKAH_COMPOSITIONS } from './hanukkah';
import { LANTERNS_COMPOSITIONS } from './lanterns';
import { MARIGOLDS_COMPOSITIONS } from './marigolds';
import { MEADOW_COMPOSITIONS } from './meadow';
import { NURSERY_COMPOSITIONS } from './nursery';
import { PARTY_COMPOSITIONS } from './party';
import { PHOTO_COMPOSITIONS } from './photos';
import { PIZZA_COMPOSITIONS } from './pizza';
import { SEASIDE_COMPOSITIONS } from './seaside';
import { SKY_COMPOSITIONS } from './sky';
import { SPACE_COMPOSITIONS } from './space';
import { SPORTS_COMPOSITIONS } from './sports';
import { SWEETS_COMPOSITIONS } from './sweets';
import { VEHICLES_COMPOSITIONS } from './vehicles';
import { WINTER_COMPOSITIONS } from './winter';

export const LAYERED_DESIGNS: DesignSource[] = mixCompositions([
  PARTY_COMPOSITIONS,
  GARDEN_COMPOSITIONS,
  SPACE_COMPOSITIONS,
  SKY_COMPOSITIONS,
  SWEETS_COMPOSITIONS,
  GRADUATION_COMPOSITIONS,
  FRUIT_COMPOSITIONS,
  BERRIES_COMPOSITIONS,
  WINTER_COMPOSITIONS,
  MEADOW_COMPOSITIONS,
  VEHICLES_COMPOSITIONS,
  CITRUS_COMPOSITIONS,
  SEASIDE_COMPOSITIONS,
  AUTUMN_COMPOSITIONS,
  SPORTS_COMPOSITIONS,
  NURSERY_COMPOSITIONS,
  HALLOWEEN_COMPOSITIONS,
  PIZZA_COMPOSITIONS,
  LANTERNS_COMPOSITIONS,
  MARIGOLDS_COMPOSITIONS,
  HANUKKAH_COMPOSITIONS,
]).flatMap(createLayeredDesigns);

export const PHOTO_DESIGNS: DesignSource[] = PHOTO_COMPOSITIONS.flatMap(createLayeredDesigns);
