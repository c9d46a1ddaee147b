import { star } from '@/artwork/drawings/subjects/party';
import { bus, car, fireEngine, tractor, trafficLight } from '@/artwork/drawings/subjects/vehicles';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const VEHICLES_THEME: Theme = {
  name: 'Wheels',
  tags: ['cars', 'trucks', 'transport', 'wheels', 'kids'],
  primarySubject: fireEngine,
  focalSubjects: [fireEngine, bus, car, tractor],
  fillers: [star],
  groundSubjects: [fireEngine, car, bus, tractor, trafficLight, fireEngine, car, bus, tractor],
};
