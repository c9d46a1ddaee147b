import { assignIds } from '@/artwork/engine/layered/assignIds';
import { BOTANICAL_PALETTES } from './botanical';
import { CELEBRATION_PALETTES } from './celebration';
import { SEASONAL_PALETTES } from './seasonal';

export const PALETTES = assignIds({
  ...BOTANICAL_PALETTES,
  ...CELEBRATION_PALETTES,
  ...SEASONAL_PALETTES,
});
