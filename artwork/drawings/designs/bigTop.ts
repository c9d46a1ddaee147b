import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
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
  STAR_PEDESTAL,
} from '@/artwork/drawings/worlds/bigTop/props';
import { GRAND_OPENING } from '@/artwork/drawings/worlds/bigTop/scene';
import { SHOW_POSTER } from '@/artwork/drawings/worlds/bigTop/showPoster';
import { BIG_TOP } from '@/artwork/drawings/worlds/bigTop/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(BIG_TOP, GRAND_OPENING),
  ...createCharacterDesigns(BIG_TOP, [
    {
      id: 'tadahs-balancing-act',
      title: 'Tadah’s Balancing Act',
      altText: 'A sea lion on a pedestal balances a ball on its nose in a circus ring',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: TADAH,
      setting: CENTER_RING,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'The greatest little show' },
      placements: [
        { figure: STAR_PEDESTAL, offset: [470, 1262], scale: 1.25, shadowRadius: 250 },
        { figure: TADAH, offset: [480, 1112], scale: 1.36 },
        { figure: FAIR_TREATS, offset: [830, 1256], scale: 0.85, shadowRadius: 70 },
      ],
    },
    {
      id: 'camel-cavalcade',
      title: 'Camel Cavalcade',
      altText:
        'A camel in a plumed cap and tasseled blanket prances past a tent and a Ferris wheel',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: TASSEL,
      setting: FAIRGROUND,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Admit one to the fun' },
      placements: [
        { figure: TASSEL, offset: [440, 802], scale: 1.48, shadowRadius: 190 },
        { figure: FAIR_TREATS, offset: [840, 810], scale: 0.8, shadowRadius: 60 },
      ],
    },
    {
      id: 'zandro-the-juggler',
      title: 'Zandro the Juggler',
      altText: 'A ring-tailed lemur juggles five balls on a circus poster',
      occasion: INVITATIONS.childBirthday,
      tags: ['juggling'],
      leadCharacter: ZANDRO,
      setting: SHOW_POSTER,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Presenting the main event' },
      placements: [{ figure: ZANDRO, offset: [550, 1014], scale: 1.44, shadowRadius: 120 }],
    },
    {
      id: 'moose-on-the-saxophone',
      title: 'Moose on the Saxophone',
      altText: 'A moose plays the saxophone on top of a circus wagon',
      occasion: INVITATIONS.childBirthday,
      tags: ['saxophone', 'jazz'],
      isPremium: true,
      leadCharacter: UMPAH,
      setting: BANDWAGON,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Strike up the band' },
      placements: [
        { figure: UMPAH, offset: [410, 642], scale: 1.36 },
        { figure: FLOATING_NOTES, offset: [800, 330], scale: 1.15, rotation: -10 },
      ],
    },
    {
      id: 'drumroll-for-timpani',
      title: 'Drumroll for Timpani',
      altText: 'A porcupine beats a marching drum in front of a tent and a Ferris wheel',
      occasion: SAVE_THE_DATES.childBirthday,
      tags: ['drum'],
      isPremium: true,
      leadCharacter: TIMPANI,
      setting: FAIRGROUND,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Drumroll! Save the date' },
      placements: [{ figure: TIMPANI, offset: [480, 806], scale: 1.55, shadowRadius: 150 }],
    },
    {
      id: 'vibratos-big-solo',
      title: 'Vibrato’s Big Solo',
      altText: 'A cockatoo sings into a microphone on a pedestal in a circus ring',
      occasion: INVITATIONS.childBirthday,
      tags: ['karaoke', 'singing'],
      isPremium: true,
      leadCharacter: VIBRATO,
      setting: CENTER_RING,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Come and sing along' },
      placements: [
        { figure: STAR_PEDESTAL, offset: [490, 1262], scale: 1.1, shadowRadius: 220 },
        { figure: VIBRATO, offset: [480, 1130], scale: 1.36 },
        { figure: FLOATING_NOTES, offset: [270, 720], scale: 0.7, rotation: -14 },
        { figure: FLOATING_NOTES, offset: [730, 650], scale: 0.7, rotation: 14 },
      ],
    },
    {
      id: 'velvettos-magic-hat',
      title: 'Velvetto’s Magic Hat',
      altText: 'A chinchilla magician conjures playing cards from a hat on a circus poster',
      occasion: INVITATIONS.childBirthday,
      tags: ['magician'],
      isPremium: true,
      isFeatured: true,
      leadCharacter: VELVETTO,
      setting: SHOW_POSTER,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Abracadabra!' },
      placements: [
        { figure: VELVETTO, offset: [410, 1014], scale: 1.4, shadowRadius: 130 },
        { figure: CONJURING_HAT, offset: [740, 1024], scale: 0.8, shadowRadius: 80 },
      ],
    },
    {
      id: 'accordion-anteater',
      title: 'Accordion Anteater',
      altText: 'An anteater plays the accordion on top of a circus wagon',
      occasion: INVITATIONS.childBirthday,
      tags: ['accordion'],
      leadCharacter: WHEEZLE,
      setting: BANDWAGON,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Squeeze in for a party' },
      placements: [
        { figure: WHEEZLE, offset: [470, 642], scale: 1.48 },
        { figure: FLOATING_NOTES, offset: [820, 490], scale: 0.95, rotation: 8 },
      ],
    },
    {
      id: 'ringmaster-winifred',
      title: 'Ringmaster Winifred',
      altText: 'A young ringmaster presents a sea lion on a pedestal in a circus ring',
      occasion: INVITATIONS.childBirthday,
      tags: ['ringmaster'],
      leadCharacter: WINIFRED,
      setting: CENTER_RING,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Ladies and gentlemen' },
      placements: [
        { figure: STAR_PEDESTAL, offset: [750, 1250], scale: 0.8, shadowRadius: 160 },
        { figure: TADAH, offset: [760, 1154], scale: 0.8, isFlipped: true },
        { figure: WINIFRED, offset: [340, 1268], scale: 1.6, shadowRadius: 130 },
      ],
    },
    {
      id: 'yichen-on-the-ball',
      title: 'Yichen on the Ball',
      altText: 'A boy acrobat with a parasol balances on a ball at a fairground',
      occasion: INVITATIONS.childBirthday,
      tags: ['acrobat'],
      isPremium: true,
      leadCharacter: YICHEN,
      setting: FAIRGROUND,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Roll up, roll up' },
      placements: [
        { figure: BALANCE_BALL, offset: [470, 812], shadowRadius: 100 },
        { figure: YICHEN, offset: [490, 644], scale: 1.32 },
      ],
    },
  ]),
];
