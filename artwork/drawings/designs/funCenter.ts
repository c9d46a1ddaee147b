import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { STOCKS } from '@/artwork/drawings/stocks';
import { clawMachine, prizeTickets } from '@/artwork/drawings/subjects/arcadePrizes';
import {
  brickCake,
  brickSteps,
  smallToyBrick,
  toyBrick,
} from '@/artwork/drawings/subjects/buildingBricks';
import { checkeredFlags, goKart, goKartFinish } from '@/artwork/drawings/subjects/goKarts';
import {
  laserBeamBurst,
  laserBlaster,
  laserFlash,
  laserTagKit,
  laserTarget,
  laserVest,
} from '@/artwork/drawings/subjects/laserTag';
import {
  crossedPutters,
  miniGolfWindmill,
  puttingGreen,
} from '@/artwork/drawings/subjects/miniGolf';
import { bunting, star } from '@/artwork/drawings/subjects/party';
import { FUN_CENTER_COLORWAYS, FUN_CENTER_THEME } from '@/artwork/drawings/themes/funCenter';
import { GAMING_COLORWAYS } from '@/artwork/drawings/themes/gaming';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const { blush, butter, cream, green, mint, navy, sage, sky } = FUN_CENTER_COLORWAYS;

const MINI_GOLF_TAGS = ['mini golf', 'miniature golf', 'putt'];
const LASER_TAG_TAGS = ['laser tag', 'neon', 'glow'];
const GO_KART_TAGS = ['go kart', 'karting', 'racing'];
const BRICK_TAGS = ['building bricks', 'blocks', 'builder'];

const LASER_TAG_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: laserTagKit,
  focalSubjects: [laserBlaster, laserVest, laserBlaster, laserTarget],
  fillers: [laserFlash],
};

export const DESIGNS = createLayeredDesigns(FUN_CENTER_THEME, [
  {
    id: 'mini-golf-windmill',
    title: 'Mini Golf Windmill',
    altText: 'A painted mini golf windmill on a putting green, in an arched window',
    occasion: INVITATIONS.childBirthday,
    tags: MINI_GOLF_TAGS,
    isFeatured: true,
    subjects: { fillers: [star] },
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [mint, green],
    wording: { overline: 'Let’s par-tee' },
    sample: { title: 'Ada is turning 8', location: 'Clover Hill Mini Golf' },
  },
  {
    id: 'mini-golf-argyle',
    title: 'Mini Golf Argyle',
    altText: 'Painted windmills, putting greens and crossed putters on an argyle pattern',
    occasion: INVITATIONS.childBirthday,
    tags: MINI_GOLF_TAGS,
    isPremium: true,
    subjects: { focalSubjects: [miniGolfWindmill, puttingGreen, crossedPutters] },
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ ...sage, bandStock: STOCKS.grass }, blush],
    wording: { overline: 'A hole lot of fun' },
    sample: { location: 'Clover Hill Mini Golf' },
  },
  {
    id: 'laser-tag-arena',
    title: 'Laser Tag Arena',
    altText: 'A painted laser tag vest between two toy blasters in a ring of beams',
    occasion: INVITATIONS.childBirthday,
    tags: LASER_TAG_TAGS,
    subjects: { ...LASER_TAG_SUBJECTS, backdrop: laserBeamBurst },
    layout: 'medallion',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GAMING_COLORWAYS.black, GAMING_COLORWAYS.lilac],
    wording: { overline: 'Suit up for laser tag' },
    sample: { title: 'Omar is turning 10', location: 'Moonbeam Laser Arena' },
  },
  {
    id: 'laser-tag-squad',
    title: 'Laser Tag Squad',
    altText: 'Painted laser tag blasters, vests and targets around a slanted band',
    occasion: INVITATIONS.teenBirthday,
    tags: LASER_TAG_TAGS,
    isPremium: true,
    subjects: LASER_TAG_SUBJECTS,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GAMING_COLORWAYS.navy, GAMING_COLORWAYS.mint],
    wording: { overline: 'Tag, you’re invited' },
    sample: { location: 'Moonbeam Laser Arena' },
  },
  {
    id: 'go-kart-grand-prix',
    title: 'Go-Kart Grand Prix',
    altText: 'A cut-paper go-kart under crossed checkered flags on a sunburst',
    occasion: INVITATIONS.childBirthday,
    tags: GO_KART_TAGS,
    subjects: { primarySubject: goKartFinish, fillers: [star] },
    layout: 'rays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { ...sky, bandStock: STOCKS.cotton },
      { ...butter, bandStock: STOCKS.cobalt },
    ],
    wording: { overline: 'Start your engines' },
    sample: { title: 'Zuri turns nine', location: 'Millrace Kart Track' },
  },
  {
    id: 'go-kart-laps',
    title: 'Go-Kart Laps',
    altText: 'Rows of linocut go-karts and checkered flags',
    occasion: INVITATIONS.teenBirthday,
    tags: GO_KART_TAGS,
    subjects: { groundSubjects: [goKart, checkeredFlags, goKart] },
    layout: 'rows',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ ...cream, bandStock: STOCKS.coral }, sky],
    wording: { overline: 'Race you to the cake' },
    sample: { location: 'Millrace Kart Track' },
  },
  {
    id: 'ticket-jackpot',
    title: 'Ticket Jackpot',
    altText: 'An admission ticket that shows a painted claw machine and prize tickets',
    occasion: INVITATIONS.childBirthday,
    tags: ['arcade', 'claw machine', 'prizes'],
    isPremium: true,
    subjects: { primarySubject: clawMachine, groundSubjects: [prizeTickets, toyBrick] },
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [sky, { ...blush, bandStock: STOCKS.coral }],
    wording: { overline: 'You hit the jackpot' },
    sample: { location: 'Juniper Fun Center' },
  },
  {
    id: 'brick-by-brick',
    title: 'Brick by Brick',
    altText: 'A birthday cake of painted building bricks under bunting',
    occasion: INVITATIONS.childBirthday,
    tags: BRICK_TAGS,
    isPremium: true,
    subjects: {
      primarySubject: brickCake,
      groundSubjects: [brickSteps, toyBrick],
      fillers: [smallToyBrick, star],
      banner: bunting,
    },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [butter, navy],
    wording: { overline: 'Come build with us' },
  },
  {
    id: 'fun-center-photo',
    title: 'Fun Center Photo',
    altText: 'A round photo among painted go-karts, prize tickets, putting greens and toy blasters',
    occasion: INVITATIONS.childBirthday,
    tags: ['go kart', 'mini golf', 'arcade'],
    subjects: { primarySubject: goKart },
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [butter, navy],
    wording: { overline: 'Race, putt, play' },
    sample: { location: 'Juniper Fun Center' },
  },
  {
    id: 'tee-rific-birthday',
    title: 'Tee-rific Birthday',
    altText: 'A painted mini golf windmill among color blocks with a go-kart, tickets and putters',
    occasion: CARDS.childBirthday,
    tags: ['mini golf', 'go kart', 'arcade'],
    subjects: { focalSubjects: [puttingGreen, goKart, crossedPutters, prizeTickets, brickSteps] },
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { ...sky, name: 'Cobalt' },
      { ...butter, bandStock: STOCKS.butter },
    ],
    wording: { greeting: 'Happy Birthday!', footer: 'Have a tee-rific day' },
  },
]);
