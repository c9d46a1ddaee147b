import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { PARTY_VENUE_PALETTES } from '@/artwork/drawings/palettes/partyVenues';
import { sparkle } from '@/artwork/drawings/subjects/party';
import {
  horseshoeMagnet,
  labGoggles,
  labMicroscope,
} from '@/artwork/drawings/subjects/scienceEquipment';
import { foamingExperiment } from '@/artwork/drawings/subjects/scienceExperiments';
import {
  conicalFlask,
  roundFlask,
  testTubeRack,
} from '@/artwork/drawings/subjects/scienceGlassware';
import { atomModel, smallMolecule } from '@/artwork/drawings/subjects/scienceParticles';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SCIENCE_THEME: Theme = {
  name: 'Science',
  tags: ['mad scientist', 'lab', 'experiment', 'chemistry', 'stem'],
  primarySubject: foamingExperiment,
  focalSubjects: [conicalFlask, atomModel, roundFlask, labGoggles, testTubeRack, horseshoeMagnet],
  fillers: [smallMolecule, sparkle],
  groundSubjects: [labMicroscope, testTubeRack],
};

export const SCIENCE_COLORWAYS = createFestivityColorways(PARTY_VENUE_PALETTES.scienceLab);
