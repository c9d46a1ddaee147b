import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BANDWAGON } from '@/artwork/drawings/worlds/bigTop/bandwagon';
import { CENTER_RING } from '@/artwork/drawings/worlds/bigTop/centerRing';
import {
  TADAH,
  TASSEL,
  TIMPANI,
  UMPAH,
  VELVETTO,
  VIBRATO,
  WHEEZLE,
  WINIFRED,
  YICHEN,
  ZANDRO,
} from '@/artwork/drawings/worlds/bigTop/characters';
import { FAIRGROUND } from '@/artwork/drawings/worlds/bigTop/fairground';
import {
  BALANCE_BALL,
  CONJURING_HAT,
  FAIR_TREATS,
  FLOATING_NOTES,
  SHOWTIME_HEADLINE,
  TA_DA_HEADLINE,
} from '@/artwork/drawings/worlds/bigTop/props';
import { SHOW_POSTER } from '@/artwork/drawings/worlds/bigTop/showPoster';
import { BIG_TOP } from '@/artwork/drawings/worlds/bigTop/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BIG_TOP, [
  {
    id: 'all-aboard-the-bandwagon',
    title: 'All Aboard the Bandwagon',
    altText:
      'A porcupine, a moose and a cockatoo perform on a circus wagon, below the word “Showtime!”',
    occasion: INVITATIONS.childBirthday,
    tags: ['band'],
    setting: BANDWAGON,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Jump on the bandwagon' },
    placements: [
      { figure: TIMPANI, offset: [200, 642], scale: 0.82 },
      { figure: VIBRATO, offset: [820, 642], scale: 0.76 },
      { figure: UMPAH, offset: [470, 642], scale: 0.98 },
      { figure: SHOWTIME_HEADLINE, offset: [500, 96], scale: 1.05 },
    ],
  },
  {
    id: 'carnival-ticket-for-two',
    title: 'Carnival Ticket for Two',
    altText: 'An anteater tastes giant cotton candy while a cockatoo sings at a fairground',
    occasion: INVITATIONS.gathering,
    tags: ['popcorn'],
    setting: FAIRGROUND,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Games, prizes and treats' },
    sample: { title: 'School Carnival' },
    placements: [
      { figure: FAIR_TREATS, offset: [850, 812], scale: 1.3, isFlipped: true, shadowRadius: 90 },
      { figure: WHEEZLE, offset: [340, 808], scale: 1.3, shadowRadius: 130 },
      { figure: VIBRATO, offset: [650, 822], scale: 0.5, isFlipped: true, shadowRadius: 45 },
    ],
  },
  {
    id: 'three-tiny-daredevils',
    title: 'Three Tiny Daredevils',
    altText:
      'An acrobat, a magician and a camel take a bow in a circus ring, below the word “Ta-da!”',
    occasion: INVITATIONS.childBirthday,
    tags: ['acrobat', 'magician'],
    isPremium: true,
    setting: CENTER_RING,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Prepare to be amazed' },
    placements: [
      { figure: TA_DA_HEADLINE, offset: [500, 640], scale: 0.95 },
      { figure: BALANCE_BALL, offset: [490, 1250], scale: 0.8, shadowRadius: 80 },
      { figure: YICHEN, offset: [505, 1116], scale: 0.92 },
      { figure: VELVETTO, offset: [210, 1262], scale: 0.85, shadowRadius: 90 },
      { figure: TASSEL, offset: [820, 1258], scale: 0.88, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'star-of-the-circus',
    title: 'Star of the Circus',
    altText: 'A ringmaster and a sea lion present a round picture frame on a circus poster',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: SHOW_POSTER,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Starring our little one' },
    placements: [
      {
        box: { x: 210, y: 420, width: 580, height: 580 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: TIMPANI, offset: [505, 1040], scale: 1.5 }],
      },
      { figure: WINIFRED, offset: [150, 1050], scale: 0.8 },
      { figure: TADAH, offset: [850, 1050], scale: 0.72, isFlipped: true },
    ],
  },
  {
    id: 'center-ring-portrait',
    title: 'Center Ring Portrait',
    altText:
      'A chinchilla magician and a porcupine drummer flank an arched picture frame in a circus ring',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: CENTER_RING,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'In the center ring' },
    placements: [
      {
        box: { x: 240, y: 610, width: 520, height: 600 },
        outline: 'arch',
        frameColor: COLORS.yellow,
        fill: COLORS.pink,
        picture: [{ figure: ZANDRO, offset: [550, 1270], scale: 1.4 }],
      },
      { figure: VELVETTO, offset: [170, 1262], scale: 0.78, shadowRadius: 80 },
      { figure: TIMPANI, offset: [840, 1262], scale: 0.74, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'grand-finale-graduate',
    title: 'Grand Finale Graduate',
    altText: 'A ringmaster and an acrobat celebrate on a circus wagon, below the word “Ta-da!”',
    occasion: INVITATIONS.graduation,
    tags: ['preschool'],
    setting: BANDWAGON,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'It’s the grand finale' },
    sample: { title: 'Preschool Graduation' },
    placements: [
      { figure: WINIFRED, offset: [230, 642], scale: 1.08 },
      { figure: CONJURING_HAT, offset: [510, 642], scale: 0.85 },
      { figure: YICHEN, offset: [760, 642], scale: 1.08 },
      { figure: TA_DA_HEADLINE, offset: [500, 96], scale: 1.05 },
    ],
  },
  {
    id: 'little-big-band',
    title: 'Little Big Band',
    altText: 'A moose with a saxophone and a singing cockatoo share a circus poster',
    occasion: INVITATIONS.childBirthday,
    tags: ['band'],
    setting: SHOW_POSTER,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Let’s make some noise' },
    placements: [
      { figure: UMPAH, offset: [340, 1016], scale: 1.15, shadowRadius: 110 },
      { figure: VIBRATO, offset: [740, 1020], scale: 0.85, shadowRadius: 70 },
      { figure: FLOATING_NOTES, offset: [660, 520], scale: 0.8 },
    ],
  },
]);
