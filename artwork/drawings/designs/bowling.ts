import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { STOCKS } from '@/artwork/drawings/stocks';
import { bowlingBag, bowlingShirt, bowlingShoe } from '@/artwork/drawings/subjects/bowlingApparel';
import {
  bowlingBall,
  bowlingPin,
  pinsAndBall,
  spareBowlingBall,
} from '@/artwork/drawings/subjects/bowlingEquipment';
import {
  bowlingLane,
  partyPinTrio,
  retroStarburst,
} from '@/artwork/drawings/subjects/bowlingScenes';
import { bunting } from '@/artwork/drawings/subjects/party';
import { BOWLING_COLORWAYS, BOWLING_THEME } from '@/artwork/drawings/themes/bowling';
import { GAMING_COLORWAYS } from '@/artwork/drawings/themes/gaming';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const { black, blush, butter, cobalt, kraft, mint, navy, sky } = BOWLING_COLORWAYS;

const PIN_AND_BALL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [bowlingPin, bowlingBall, pinsAndBall, bowlingShoe],
};

export const DESIGNS = createLayeredDesigns(BOWLING_THEME, [
  {
    id: 'bowling-strike',
    title: 'Bowling Strike',
    altText: 'A painted bowling ball scatters five pins on a sunburst',
    occasion: INVITATIONS.childBirthday,
    isFeatured: true,
    subjects: { groundSubjects: [], fillers: [retroStarburst] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [mint, navy],
    wording: { overline: 'Strike up some fun' },
    sample: { location: 'Juniper Lanes' },
  },
  {
    id: 'meet-me-at-the-lanes',
    title: 'Meet Me at the Lanes',
    altText: 'A cut-paper bowling lane under a lit marquee, in an arched window',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    subjects: { primarySubject: bowlingLane, fillers: [retroStarburst] },
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [blush, cobalt],
    wording: { overline: 'Right up your alley' },
    sample: { location: 'Millrace Bowl' },
  },
  {
    id: 'party-pins',
    title: 'Party Pins',
    altText: 'Three smiling painted bowling pins in party hats under bunting',
    occasion: INVITATIONS.childBirthday,
    subjects: {
      primarySubject: partyPinTrio,
      groundSubjects: [bowlingBall, bowlingBag],
      fillers: [retroStarburst],
      banner: bunting,
    },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [sky, navy],
    wording: { overline: 'Have a ball with us' },
    sample: { location: 'Juniper Lanes' },
  },
  {
    id: 'time-to-spare',
    title: 'Time to Spare',
    altText: 'Risograph bowling pins, balls and shoes above a scalloped band',
    occasion: INVITATIONS.teenBirthday,
    tags: ['retro'],
    isPremium: true,
    subjects: {
      focalSubjects: [pinsAndBall, bowlingPin, spareBowlingBall, bowlingShoe],
      fillers: [retroStarburst],
    },
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ ...GAMING_COLORWAYS.butter, bandStock: STOCKS.magenta }, GAMING_COLORWAYS.sky],
    wording: { overline: 'Got some time to spare?' },
    sample: { location: 'Millrace Bowl' },
  },
  {
    id: 'glow-bowling',
    title: 'Glow Bowling',
    altText: 'Painted neon bowling pins, balls and shoes around a slanted band',
    occasion: INVITATIONS.teenBirthday,
    tags: ['neon', 'cosmic'],
    subjects: PIN_AND_BALL_SUBJECTS,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GAMING_COLORWAYS.black, GAMING_COLORWAYS.lilac],
    wording: { overline: 'Let’s glow bowling' },
    sample: { location: 'Moonbeam Lanes' },
  },
  {
    id: 'bowling-league',
    title: 'Bowling League',
    altText: 'A painted bowling strike among color blocks with a bag, a shoe, a shirt and pins',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    subjects: { groundSubjects: [bowlingShirt, bowlingBag, bowlingShoe, pinsAndBall, bowlingBall] },
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { ...mint, name: 'Teal' },
      { ...butter, bandStock: STOCKS.butter },
    ],
    wording: { overline: 'Join our league for a day' },
    sample: { location: 'Juniper Lanes' },
  },
  {
    id: 'lane-six',
    title: 'Lane Six',
    altText: 'A polka-dot number 6 among painted bowling pins, balls and shoes',
    occasion: INVITATIONS.childBirthday,
    subjects: {
      ...PIN_AND_BALL_SUBJECTS,
      primarySubject: partyPinTrio,
      groundSubjects: [bowlingBall, pinsAndBall],
    },
    layout: 'standingNumeral',
    age: 6,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [sky, black],
    wording: { overline: 'Let the good times roll' },
    sample: { title: 'Leo is six!', location: 'Millrace Bowl' },
  },
  {
    id: 'tenpin-classic',
    title: 'Tenpin Classic',
    altText: 'A painted bowling strike inside a border of pins, balls and shoes',
    occasion: INVITATIONS.childBirthday,
    tags: ['retro'],
    isPremium: true,
    subjects: { focalSubjects: [bowlingBall, bowlingPin, bowlingShoe, bowlingPin] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [kraft, navy],
    wording: { overline: 'Lace up and bowl' },
    sample: { location: 'Juniper Lanes' },
  },
  {
    id: 'star-bowler-photo',
    title: 'Star Bowler Photo',
    altText: 'A photo on stripes between painted bowling pins and a bowling bag',
    occasion: INVITATIONS.childBirthday,
    subjects: {
      primarySubject: partyPinTrio,
      focalSubjects: [bowlingBall, pinsAndBall],
      groundSubjects: [pinsAndBall, bowlingBag],
    },
    layout: 'snapshot',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [mint, cobalt],
    wording: { overline: 'Come knock ’em down' },
    sample: { location: 'Moonbeam Lanes' },
  },
  {
    id: 'bowled-over',
    title: 'Bowled Over',
    altText: 'Smiling painted bowling pins, balls and shoes burst from an envelope',
    occasion: CARDS.thankYou,
    subjects: {
      primarySubject: partyPinTrio,
      focalSubjects: [bowlingShoe, bowlingShirt, bowlingBag, pinsAndBall, bowlingBall, bowlingShoe],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [butter, navy],
    wording: { greeting: 'Thank You!', footer: 'You bowled me over' },
  },
]);
