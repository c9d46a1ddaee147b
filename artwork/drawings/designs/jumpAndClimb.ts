import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  climbingHelmet,
  climbingWall,
  ropeAndCarabiner,
} from '@/artwork/drawings/subjects/climbingGym';
import { gift, star } from '@/artwork/drawings/subjects/party';
import { foamCubePile, trampolineJumpers } from '@/artwork/drawings/subjects/trampolinePark';
import {
  JUMP_AND_CLIMB_COLORWAYS,
  JUMP_AND_CLIMB_THEME,
} from '@/artwork/drawings/themes/jumpAndClimb';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const { blush, butter, cobalt, cream, lilac, mint, navy, sky } = JUMP_AND_CLIMB_COLORWAYS;

const BOUNCE_HOUSE_TAGS = ['bounce house', 'bouncy castle', 'inflatable'];
const TRAMPOLINE_TAGS = ['trampoline', 'jumping', 'foam pit'];
const CLIMBING_TAGS = ['rock climbing', 'climbing wall', 'bouldering'];

const CLIMBING_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: climbingWall,
  focalSubjects: [climbingHelmet, ropeAndCarabiner, foamCubePile],
  fillers: [star],
  groundSubjects: [],
};

export const DESIGNS = createLayeredDesigns(JUMP_AND_CLIMB_THEME, [
  {
    id: 'bounce-house-bash',
    title: 'Bounce House Bash',
    altText: 'A child jumps in a painted bounce house under bunting',
    occasion: INVITATIONS.childBirthday,
    tags: BOUNCE_HOUSE_TAGS,
    isFeatured: true,
    subjects: { groundSubjects: [gift, foamCubePile] },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [mint, navy],
    wording: { overline: 'Come bounce with us' },
  },
  {
    id: 'backyard-bounce-house',
    title: 'Backyard Bounce House',
    altText: 'A painted bounce house between a gift and foam cubes on sunny hills',
    occasion: INVITATIONS.childBirthday,
    tags: BOUNCE_HOUSE_TAGS,
    isPremium: true,
    subjects: { groundSubjects: [foamCubePile, gift], fillers: [star] },
    layout: 'hills',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { ...sky, bandStock: STOCKS.grass },
      { ...blush, bandStock: STOCKS.teal },
    ],
    wording: { overline: 'Shoes off, party on' },
  },
  {
    id: 'bounce-on-over',
    title: 'Bounce on Over',
    altText: 'A watercolor bounce house in a tall arch on gingham',
    occasion: INVITATIONS.childBirthday,
    tags: BOUNCE_HOUSE_TAGS,
    isPremium: true,
    layout: 'gingham',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [blush, sky],
    wording: { overline: 'Bounce on over' },
  },
  {
    id: 'trampoline-time',
    title: 'Trampoline Time',
    altText: 'Two painted children leap above a trampoline on a sunburst',
    occasion: INVITATIONS.childBirthday,
    tags: TRAMPOLINE_TAGS,
    subjects: { primarySubject: trampolineJumpers, groundSubjects: [] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { ...butter, bandStock: STOCKS.cotton },
      { ...sky, bandStock: STOCKS.butter },
    ],
    wording: { overline: 'Jump, flip, fly' },
    sample: { location: 'Larkspur Trampoline Park' },
  },
  {
    id: 'grip-socks-on',
    title: 'Grip Socks On',
    altText:
      'Painted jumping children, trampolines, grip socks and foam cubes above a scalloped band',
    occasion: INVITATIONS.childBirthday,
    tags: TRAMPOLINE_TAGS,
    isPremium: true,
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [lilac, butter],
    wording: { overline: 'Grab your grip socks' },
    sample: { title: 'Ada turns eight', location: 'Millrace Jump Park' },
  },
  {
    id: 'climbing-to-seven',
    title: 'Climbing to Seven',
    altText: 'A polka-dot number 7 beside a child on a painted climbing wall',
    occasion: INVITATIONS.childBirthday,
    tags: CLIMBING_TAGS,
    subjects: { ...CLIMBING_SUBJECTS, groundSubjects: [foamCubePile] },
    layout: 'standingNumeral',
    age: 7,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [mint, navy],
    wording: { overline: 'Reaching new heights' },
    sample: { title: 'Nia is seven!', location: 'Alder Street Climbing Gym' },
  },
  {
    id: 'climbing-to-the-top',
    title: 'Climbing to the Top',
    altText: 'A child scales a cut-paper climbing wall in an arched window',
    occasion: INVITATIONS.childBirthday,
    tags: CLIMBING_TAGS,
    subjects: CLIMBING_SUBJECTS,
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [butter, cobalt],
    wording: { overline: 'Climb on up' },
    sample: { location: 'Alder Street Climbing Gym' },
  },
  {
    id: 'climbing-club-stamps',
    title: 'Climbing Club Stamps',
    altText: 'Postage stamps of a painted climbing wall, a helmet, a rope and foam cubes',
    occasion: INVITATIONS.childBirthday,
    tags: CLIMBING_TAGS,
    isPremium: true,
    subjects: CLIMBING_SUBJECTS,
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [cream, navy],
    wording: { overline: 'This party will rock' },
    sample: { title: 'Kai is turning 10', location: 'Alder Street Climbing Gym' },
  },
  {
    id: 'big-air-photo',
    title: 'Big Air Photo',
    altText: 'An instant photo taped over painted jumping children, trampolines and grip socks',
    occasion: INVITATIONS.childBirthday,
    tags: ['trampoline', 'jumping', 'bounce house'],
    isPremium: true,
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [sky, blush],
    wording: { overline: 'Catch some air with us' },
    sample: { location: 'Millrace Jump Park' },
  },
  {
    id: 'jumping-for-joy',
    title: 'Jumping for Joy',
    altText: 'Two painted children leap above a trampoline under rainbow arches',
    occasion: CARDS.childBirthday,
    tags: TRAMPOLINE_TAGS,
    subjects: { primarySubject: trampolineJumpers },
    layout: 'rainbowArches',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [{ ...blush, bandStock: STOCKS.butter }, navy],
    wording: { greeting: 'Happy Birthday!', footer: 'We’re jumping for joy' },
  },
]);
