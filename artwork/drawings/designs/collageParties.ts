import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { COLLAGE_PALETTES } from '@/artwork/drawings/palettes/collage';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SINGLE_BALLOONS } from '@/artwork/drawings/subjects/balloons';
import { bib, bodysuit, dungarees, socks } from '@/artwork/drawings/subjects/nursery';
import { star } from '@/artwork/drawings/subjects/party';
import { beachBall, fish, sailboat, starfish, whale } from '@/artwork/drawings/subjects/seaside';
import { cloud, hotAirBalloon, rainbow } from '@/artwork/drawings/subjects/sky';
import { ribbonKite } from '@/artwork/drawings/subjects/skyBreeze';
import { dozingSun } from '@/artwork/drawings/subjects/skyFaces';
import { NURSERY_THEME } from '@/artwork/drawings/themes/nursery';
import { PARTY_THEME } from '@/artwork/drawings/themes/party';
import { SEASIDE_THEME } from '@/artwork/drawings/themes/seaside';
import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = [
  ...createLayeredDesigns(PARTY_THEME, [
    {
      id: 'pink-or-blue-pop',
      title: 'Pink or Blue Pop',
      altText: 'An arch of pink, blue, yellow and white torn-paper balloons',
      occasion: INVITATIONS.babyShower,
      tags: ['gender reveal'],
      subjects: { focalSubjects: SINGLE_BALLOONS, fillers: [star] },
      layout: 'balloonArch',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Cream', palette: COLLAGE_PALETTES.pinkOrBlue, stock: STOCKS.cream },
        { name: 'Navy', palette: COLLAGE_PALETTES.pinkOrBlue, stock: STOCKS.navy },
      ],
      wording: { overline: 'Pink or blue?' },
      sample: { title: 'Our Gender Reveal' },
    },
    {
      id: 'scrap-paper-cake',
      title: 'Scrap Paper Cake',
      altText: 'A torn-paper birthday cake between a gift and a party hat, under bunting',
      occasion: INVITATIONS.childBirthday,
      tags: ['cake'],
      subjects: { fillers: [star] },
      layout: 'stage',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.rounded,
      colorways: [
        { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.teal },
        { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy, bandStock: STOCKS.coral },
      ],
      wording: { overline: 'There will be cake' },
    },
  ]),
  ...createLayeredDesigns(NURSERY_THEME, [
    {
      id: 'wash-and-wonder',
      title: 'Wash and Wonder',
      altText: 'Pink and blue torn-paper baby clothes on two washing lines',
      occasion: INVITATIONS.babyShower,
      isPremium: true,
      tags: ['gender reveal'],
      subjects: {
        pendants: [bodysuit, dungarees, socks, dungarees, bib, bodysuit],
        fillers: [star],
      },
      layout: 'clothesline',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.marker,
      colorways: [
        { name: 'Slate', palette: COLLAGE_PALETTES.pinkOrBlue, stock: STOCKS.slate },
        { name: 'Butter', palette: COLLAGE_PALETTES.pinkOrBlue, stock: STOCKS.butter },
      ],
      wording: { overline: 'Come find out with us' },
      sample: { title: 'He or She?' },
    },
  ]),
  ...createLayeredDesigns(SEASIDE_THEME, [
    {
      id: 'torn-paper-tide',
      title: 'Torn Paper Tide',
      altText: 'A torn-paper sailboat, whale and beach ball on layered waves above small fish',
      occasion: INVITATIONS.childBirthday,
      tags: ['whale', 'boat'],
      subjects: {
        primarySubject: sailboat,
        focalSubjects: [fish, starfish],
        groundSubjects: [whale, beachBall],
        fillers: [star],
      },
      layout: 'seascape',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.rounded,
      colorways: [
        { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter, bandStock: STOCKS.navy },
        { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.teal },
      ],
      wording: { overline: 'Sail on over' },
    },
  ]),
  ...createLayeredDesigns(SKY_THEME, [
    {
      id: 'one-sunny-year',
      title: 'One Sunny Year',
      altText: 'A torn-paper sun, clouds and stars hanging from threads',
      occasion: INVITATIONS.firstBirthday,
      tags: ['sun'],
      subjects: { pendants: [dozingSun, cloud, star] },
      layout: 'pendants',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.oldStyle,
      colorways: [
        { name: 'Teal', palette: PALETTES.crayon, stock: STOCKS.teal, bandStock: STOCKS.butter },
        { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.coral },
      ],
      wording: { overline: 'A whole year of sunshine' },
      sample: { title: 'Milo is one!' },
    },
    {
      id: 'scrapbook-year',
      title: 'Scrapbook Year',
      altText: 'A taped instant photo on a torn-paper pattern of rainbows, suns and clouds',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      tags: ['rainbow', 'scrapbook'],
      subjects: {
        primarySubject: hotAirBalloon,
        focalSubjects: [rainbow, dozingSun, cloud],
        fillers: [star],
      },
      layout: 'instantPhoto',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.marker,
      colorways: [
        { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky },
        { name: 'Blush', palette: PALETTES.crayon, stock: STOCKS.blush },
      ],
      wording: { overline: 'What a year it has been' },
      sample: { title: 'Isla turns one' },
    },
    {
      id: 'off-we-drift',
      title: 'Off We Drift',
      altText: 'Torn-paper hot-air balloons, kites and clouds above a scalloped band',
      occasion: INVITATIONS.gathering,
      tags: ['farewell', 'going away', 'goodbye'],
      subjects: { focalSubjects: [hotAirBalloon, ribbonKite, cloud], fillers: [star] },
      layout: 'halfPattern',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.teal },
        { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy, bandStock: STOCKS.cream },
      ],
      wording: { overline: 'Come wave us off' },
      sample: { title: 'We’re Moving!' },
    },
  ]),
];
