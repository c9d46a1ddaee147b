import { fireEngine } from '@/artwork/drawings/subjects/fireEngine';
import { star } from '@/artwork/drawings/subjects/party';
import { bus, car, tractor, trafficLight } from '@/artwork/drawings/subjects/vehicles';
import { propellerPlane, rescueHelicopter } from '@/artwork/drawings/subjects/vehiclesAir';
import { roadCone, steamEngine, stripedRaceCar } from '@/artwork/drawings/subjects/vehiclesTrack';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const VEHICLES_THEME: Theme = {
  name: 'Wheels',
  tags: ['cars', 'trucks', 'transport', 'vehicles', 'wheels', 'kids'],
  primarySubject: fireEngine,
  focalSubjects: [
    fireEngine,
    propellerPlane,
    car,
    rescueHelicopter,
    bus,
    steamEngine,
    stripedRaceCar,
  ],
  fillers: [star, roadCone],
  groundSubjects: [car, tractor, bus],
};

/** A subset that limits the number of linocut bitmaps. */
export const VEHICLES_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: car,
  focalSubjects: [car, propellerPlane, stripedRaceCar, rescueHelicopter, bus],
  fillers: [star],
};

/** A subset that limits the number of cut-paper bitmaps. */
export const VEHICLES_PAPER_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [fireEngine, bus, car, tractor],
  fillers: [star],
  groundSubjects: [fireEngine, car, bus, tractor, trafficLight, fireEngine, car, bus, tractor],
};
