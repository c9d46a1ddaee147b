import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { INK_PALETTES } from '@/artwork/drawings/palettes/letterpress';
import { STOCKS } from '@/artwork/drawings/stocks';
import { trailCompass } from '@/artwork/drawings/subjects/campingGear';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { star } from '@/artwork/drawings/subjects/party';
import { cuppedPeony, openPeony } from '@/artwork/drawings/subjects/peonies';
import { silverLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { sailboat } from '@/artwork/drawings/subjects/seaside';
import { stripedLighthouse } from '@/artwork/drawings/subjects/seasideLandmarks';
import { cloud, hotAirBalloon } from '@/artwork/drawings/subjects/sky';
import { glidingSwallow } from '@/artwork/drawings/subjects/skyBreeze';
import { bus, car, tractor } from '@/artwork/drawings/subjects/vehicles';
import { steamEngine } from '@/artwork/drawings/subjects/vehiclesTrack';
import { BOOKS_THEME } from '@/artwork/drawings/themes/books';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { SEASIDE_THEME } from '@/artwork/drawings/themes/seaside';
import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { VEHICLES_THEME } from '@/artwork/drawings/themes/vehicles';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = [
  ...createLayeredDesigns(SEASIDE_THEME, [
    {
      id: 'fair-winds-ahead',
      title: 'Fair Winds Ahead',
      altText: 'Letterpress postage stamps of a sailboat, a lighthouse, a compass and a swallow',
      occasion: INVITATIONS.gathering,
      tags: ['retirement', 'farewell', 'sailing'],
      subjects: {
        primarySubject: sailboat,
        focalSubjects: [stripedLighthouse, trailCompass, glidingSwallow],
        groundSubjects: [],
        fillers: [star],
      },
      layout: 'postageStamps',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.antique,
      colorways: [
        { name: 'Coral', palette: INK_PALETTES.harborInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'Smooth sailing from here' },
      sample: {
        title: 'Walter Is Retiring',
        startsAt: '2027-06-25T17:30',
        location: 'Alder Cove Boathouse',
      },
    },
  ]),
  ...createLayeredDesigns(SKY_THEME, [
    {
      id: 'fond-farewell',
      title: 'Fond Farewell',
      altText:
        'A letterpress pattern of hot-air balloons, swallows and clouds around an oval label',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['farewell', 'going away', 'goodbye'],
      subjects: { focalSubjects: [hotAirBalloon, glidingSwallow, cloud], fillers: [star] },
      layout: 'ovalLabel',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Coral', palette: INK_PALETTES.harborInk, stock: STOCKS.sky },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Before they fly' },
      sample: { title: 'Farewell to the Parks' },
    },
  ]),
  ...createLayeredDesigns(BOOKS_THEME, [
    {
      id: 'tea-and-chapters',
      title: 'Tea and Chapters',
      altText:
        'A letterpress teacup on a stack of books, inside a border of books, cups and reading glasses',
      occasion: INVITATIONS.gathering,
      layout: 'subjectBorder',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.antique,
      colorways: [
        { name: 'Coral', palette: INK_PALETTES.harborInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'Finished or not, come along' },
      sample: { title: 'Book Club', startsAt: '2027-03-18T19:30' },
    },
    {
      id: 'endpapers',
      title: 'Endpapers',
      altText: 'A letterpress pattern of books, teacups and reading glasses above a scalloped band',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['book swap'],
      layout: 'halfPattern',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Coral', palette: INK_PALETTES.harborInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Bring a book and an opinion' },
      sample: { title: 'Book Club Night', startsAt: '2027-10-14T19:30' },
    },
  ]),
  ...createLayeredDesigns(PEONIES_THEME, [
    {
      id: 'first-edition',
      title: 'First Edition',
      altText: 'A large number one with letterpress peonies and leaves in a fine frame',
      occasion: INVITATIONS.firstBirthday,
      subjects: { focalSubjects: [cuppedPeony, openPeony], sprigs: [silverLeafSprig, oliveBough] },
      layout: 'floralNumeral',
      age: 1,
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'One year in bloom' },
      sample: { title: 'Hazel is one' },
    },
  ]),
  ...createLayeredDesigns(VEHICLES_THEME, [
    {
      id: 'toy-shop-express',
      title: 'Toy Shop Express',
      altText: 'Three rows of letterpress steam engines, cars, buses and tractors',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      tags: ['train'],
      subjects: { groundSubjects: [steamEngine, car, bus, tractor] },
      layout: 'rows',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.oldStyle,
      colorways: [
        { name: 'Coral', palette: INK_PALETTES.harborInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'All aboard for cake' },
    },
  ]),
];
