import type { Elevation } from '@/artwork/engine/bespoke/techniques/relief';

export const HIGH_ELEVATION: Elevation = { height: 12, shadowColor: '#06142e', shadowOpacity: 0.7 };
export const LOW_ELEVATION: Elevation = {
  height: 4.5,
  shadowColor: '#0c1c36',
  shadowOpacity: 0.42,
};
