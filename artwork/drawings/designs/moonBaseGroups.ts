import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FUZZWICK,
  GLISTEN,
  HUSHABY,
  IMANI,
  IMZO,
  JOUNCE,
  KENJI,
  KERNEL,
  OHMLET,
  WHOOSH,
} from '@/artwork/drawings/worlds/moonBase/characters';
import { CRATER_PLAIN } from '@/artwork/drawings/worlds/moonBase/craterPlain';
import { FLIGHT_DECK } from '@/artwork/drawings/worlds/moonBase/flightDeck';
import { LAUNCH_PAD } from '@/artwork/drawings/worlds/moonBase/launchPad';
import {
  FAR_OUT_HEADLINE,
  HOME_PLANET,
  STAR_TELESCOPE,
} from '@/artwork/drawings/worlds/moonBase/props';
import { BLAST_OFF } from '@/artwork/drawings/worlds/moonBase/scene';
import { SOLAR_ORBIT } from '@/artwork/drawings/worlds/moonBase/solarOrbit';
import { MOON_BASE } from '@/artwork/drawings/worlds/moonBase/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(MOON_BASE, BLAST_OFF),
  ...createCharacterDesigns(MOON_BASE, [
    {
      id: 'zero-gravity-party',
      title: 'Zero Gravity Party',
      altText: 'Two child astronauts and a hamster astronaut play with the Earth under the sun',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: SOLAR_ORBIT,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Float on over' },
      placements: [
        { figure: HOME_PLANET, offset: [490, 1250], scale: 0.72 },
        { figure: IMANI, offset: [240, 1300], scale: 1.05, rotation: -12 },
        { figure: KENJI, offset: [740, 1320], rotation: 2 },
        { figure: KERNEL, offset: [484, 1150], scale: 0.74, rotation: 6 },
      ],
    },
    {
      id: 'far-out-friends',
      title: 'Far Out Friends',
      altText: 'A robot and a furry alien greet a flying saucer under the words “Far out!”',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: LAUNCH_PAD,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'It will be out of this world' },
      placements: [
        { figure: FAR_OUT_HEADLINE, offset: [500, 170], scale: 0.95 },
        { figure: IMZO, offset: [510, 470], scale: 0.74, rotation: 6 },
        { figure: OHMLET, offset: [290, 810], scale: 0.98, shadowRadius: 90 },
        { figure: FUZZWICK, offset: [690, 810], scale: 0.96, isFlipped: true, shadowRadius: 90 },
      ],
    },
    {
      id: 'astronaut-portrait',
      title: 'Astronaut Portrait',
      altText: 'A robot and a rocket flank a round picture in the window of a spaceship',
      occasion: INVITATIONS.childBirthday,
      setting: FLIGHT_DECK,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Meet our mission commander' },
      placements: [
        {
          box: { x: 225, y: 135, width: 550, height: 550 },
          outline: 'oval',
          frameColor: COLORS.white,
          fill: COLORS.sky,
          picture: [{ figure: KERNEL, offset: [500, 810], scale: 1.6 }],
        },
        { figure: OHMLET, offset: [130, 826], scale: 0.82, shadowRadius: 80 },
        { figure: WHOOSH, offset: [850, 820], scale: 0.82, rotation: 10 },
      ],
    },
    {
      id: 'first-orbit-portrait',
      title: 'First Orbit Portrait',
      altText: 'A sleepy moon and a rocket flank a round picture above a launch pad',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      setting: LAUNCH_PAD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'One whole trip around the sun' },
      placements: [
        {
          box: { x: 210, y: 110, width: 580, height: 580 },
          outline: 'oval',
          frameColor: COLORS.butter,
          fill: COLORS.navy,
          picture: [{ figure: GLISTEN, offset: [500, 660], scale: 1.45 }],
        },
        { figure: HUSHABY, offset: [220, 800], scale: 0.8, rotation: -6 },
        { figure: WHOOSH, offset: [750, 800], scale: 0.8, rotation: 20 },
      ],
    },
    {
      id: 'mark-the-launch-date',
      title: 'Mark the Launch Date',
      altText: 'A girl astronaut beside a telescope waves at a rocket crossing the sky',
      occasion: SAVE_THE_DATES.childBirthday,
      tags: ['telescope'],
      isPremium: true,
      setting: CRATER_PLAIN,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Save the launch date' },
      placements: [
        { figure: WHOOSH, offset: [570, 900], scale: 0.88, rotation: 58 },
        { figure: STAR_TELESCOPE, offset: [620, 1270], scale: 1.15, shadowRadius: 100 },
        { figure: IMANI, offset: [280, 1268], scale: 1.25, shadowRadius: 100 },
      ],
    },
    {
      id: 'space-cadet-graduate',
      title: 'Space Cadet Graduate',
      altText: 'A boy astronaut and a smiling star celebrate beside a rising rocket under the sun',
      occasion: INVITATIONS.graduation,
      tags: ['preschool'],
      setting: SOLAR_ORBIT,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Mission complete' },
      placements: [
        { figure: WHOOSH, offset: [140, 1290], scale: 0.86, rotation: -6 },
        { figure: GLISTEN, offset: [850, 1330], scale: 0.7, rotation: 8 },
        { figure: KENJI, offset: [470, 1330], scale: 1.3, shadowRadius: 110 },
      ],
    },
    {
      id: 'crater-playdate',
      title: 'Crater Playdate',
      altText: 'A hamster astronaut leaps between a rover and a furry alien as a saucer flies by',
      occasion: INVITATIONS.gathering,
      tags: ['playdate'],
      isPremium: true,
      setting: CRATER_PLAIN,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Come bounce on the moon' },
      sample: { title: 'A Cosmic Playdate' },
      placements: [
        { figure: IMZO, offset: [770, 900], scale: 0.66, rotation: 10 },
        { figure: JOUNCE, offset: [220, 1266], scale: 0.92, shadowRadius: 170 },
        { figure: FUZZWICK, offset: [800, 1270], scale: 0.92, isFlipped: true, shadowRadius: 90 },
        { figure: KERNEL, offset: [490, 1090], rotation: -8 },
      ],
    },
  ]),
];
