import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { stormLantern } from '@/artwork/drawings/subjects/campingGear';
import { canvasTent, logCampfire, ridgePine } from '@/artwork/drawings/subjects/campingScenery';
import { star } from '@/artwork/drawings/subjects/party';
import { CAMPING_COLORWAYS, CAMPING_THEME } from '@/artwork/drawings/themes/camping';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(CAMPING_THEME, [
  {
    id: 'letters-from-camp',
    title: 'Letters from Camp',
    altText: 'Postage stamps of a painted campsite, lantern, campfire and mug',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['stamps'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CAMPING_COLORWAYS.cream, CAMPING_COLORWAYS.forest],
  },
  {
    id: 'park-pass',
    title: 'Park Pass',
    altText: 'A ticket with a painted campfire between a pine and a lantern',
    occasion: SAVE_THE_DATES.gathering,
    isPremium: true,
    tags: ['reunion'],
    subjects: {
      primarySubject: logCampfire,
      groundSubjects: [ridgePine, stormLantern],
      fillers: [star],
    },
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CAMPING_COLORWAYS.forestBand, CAMPING_COLORWAYS.terracottaBand],
    sample: { title: 'Family Campout', location: 'Pine Lake Campground' },
  },
  {
    id: 'trailhead-portrait',
    title: 'Trailhead Portrait',
    altText: 'A large picture above a painted pine and tent',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['rustic'],
    subjects: { groundSubjects: [ridgePine, canvasTent] },
    layout: 'widePhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CAMPING_COLORWAYS.navyInset, CAMPING_COLORWAYS.butterInset],
    sample: { location: 'Lake Tahoe, California' },
  },
]);
