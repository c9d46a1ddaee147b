import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { INK_PALETTES } from '@/artwork/drawings/palettes/letterpress';
import { STOCKS } from '@/artwork/drawings/stocks';
import { wheat } from '@/artwork/drawings/subjects/autumn';
import { vineyardGrapes } from '@/artwork/drawings/subjects/figsAndGrapes';
import { anemone } from '@/artwork/drawings/subjects/flowers';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { madonnaLily, speckledLily } from '@/artwork/drawings/subjects/lilies';
import { waxflower } from '@/artwork/drawings/subjects/peonies';
import { buddedCross, communionChalice } from '@/artwork/drawings/subjects/sacraments';
import { kiddushCup, matzahSquare, sederPlate } from '@/artwork/drawings/subjects/seder';
import { crownedPomegranate, mitzvahSeal } from '@/artwork/drawings/subjects/torah';
import { whiteDove } from '@/artwork/drawings/subjects/whiteDove';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { MITZVAH_THEME } from '@/artwork/drawings/themes/mitzvah';
import { OLIVE_GROVE_THEME } from '@/artwork/drawings/themes/oliveGrove';
import { SEDER_THEME } from '@/artwork/drawings/themes/seder';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const LILY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [madonnaLily, speckledLily, speckledLily],
};

export const DESIGNS = [
  ...createLayeredDesigns(LILIES_THEME, [
    {
      id: 'blessed-beginning',
      title: 'Blessed Beginning',
      altText: 'A letterpress cross in an oval crest of lilies and ferns',
      occasion: INVITATIONS.gathering,
      tags: ['christening', 'church', 'cross'],
      subjects: { ...LILY_SUBJECTS, primarySubject: buddedCross },
      layout: 'ovalCrest',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Fern', palette: INK_PALETTES.fernInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'Join us for the baptism of' },
      sample: {
        title: 'Theodore James',
        startsAt: '2027-05-16T11:00',
        location: 'St. Anne’s Church',
      },
    },
    {
      id: 'christening-cameo',
      title: 'Christening Cameo',
      altText: 'An oval photo between letterpress branches of lilies and ferns',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['christening', 'dedication', 'church'],
      subjects: { ...LILY_SUBJECTS, primarySubject: whiteDove },
      layout: 'cameoPhoto',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.copperplate,
      colorways: [
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
        { name: 'Fern', palette: INK_PALETTES.fernInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'The christening of' },
      sample: { title: 'Clara Rose', startsAt: '2027-04-18T10:30', location: 'Grace Chapel' },
    },
  ]),
  ...createLayeredDesigns(OLIVE_GROVE_THEME, [
    {
      id: 'wheat-and-vine',
      title: 'Wheat and Vine',
      altText: 'A letterpress chalice and host in an oval crest of wheat, olive leaves and grapes',
      occasion: INVITATIONS.gathering,
      tags: ['first holy communion', 'confirmation', 'church'],
      subjects: {
        primarySubject: communionChalice,
        focalSubjects: [anemone, vineyardGrapes, vineyardGrapes],
        fillers: [waxflower],
        sprigs: [wheat, oliveBough],
      },
      layout: 'ovalCrest',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.engraved,
      colorways: [
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.blush },
      ],
      wording: { overline: 'The First Holy Communion of' },
      sample: {
        title: 'Lucia Marino',
        startsAt: '2027-05-02T10:00',
        location: 'St. Brendan’s Church',
      },
    },
  ]),
  ...createLayeredDesigns(MITZVAH_THEME, [
    {
      id: 'called-to-the-torah',
      title: 'Called to the Torah',
      altText: 'A letterpress Torah scroll in an oval crest of olive branches with a pomegranate',
      occasion: INVITATIONS.gathering,
      tags: ['bar mitzvah', 'bat mitzvah'],
      layout: 'ovalCrest',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.engraved,
      colorways: [
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Celebrate the bar mitzvah of' },
      sample: {
        title: 'Eli Rosen',
        startsAt: '2027-10-23T10:00',
        location: 'Temple Beth Shalom',
        host: 'Miriam',
      },
    },
    {
      id: 'pomegranate-blessing',
      title: 'Pomegranate Blessing',
      altText: 'A letterpress wreath of pomegranates, anemones and olive branches',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['bat mitzvah', 'bar mitzvah', 'wreath'],
      layout: 'wreath',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'The bat mitzvah of' },
      sample: {
        title: 'Noa Feldman',
        startsAt: '2027-03-13T10:00',
        location: 'Temple Beth Shalom',
        host: 'Leah',
      },
    },
    {
      id: 'mitzvah-year',
      title: 'Mitzvah Year',
      altText:
        'A hexagonal label with letterpress Stars of David, pomegranates and olive branches at two corners',
      occasion: SAVE_THE_DATES.gathering,
      tags: ['bar mitzvah', 'bat mitzvah'],
      subjects: { focalSubjects: [mitzvahSeal, crownedPomegranate, anemone] },
      layout: 'hexagonSprays',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.titling,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      sample: {
        title: 'Ari’s Bar Mitzvah',
        startsAt: '2027-11-13T10:00',
        location: 'Temple Beth Shalom',
        host: 'Dana',
      },
    },
  ]),
  ...createLayeredDesigns(SEDER_THEME, [
    {
      id: 'the-seder-plate',
      title: 'The Seder Plate',
      altText:
        'A symmetric frame of letterpress seder plates, kiddush cups, grapes and olive branches',
      occasion: INVITATIONS.otherHoliday,
      subjects: { focalSubjects: [sederPlate, kiddushCup, matzahSquare, vineyardGrapes] },
      layout: 'mirrorFrame',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.oldStyle,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'Join us at our table' },
      sample: { title: 'Passover Seder', startsAt: '2027-04-21T18:30', host: 'Miriam' },
    },
    {
      id: 'matzah-and-wine',
      title: 'Matzah and Wine',
      altText:
        'A letterpress pattern of matzah, kiddush cups, grapes and olive branches around an arched label',
      occasion: INVITATIONS.otherHoliday,
      isPremium: true,
      layout: 'archLabel',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Chag Pesach sameach' },
      sample: { title: 'Second Night Seder', startsAt: '2027-04-22T19:30', host: 'Leah' },
    },
  ]),
];
