import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { laurelCrest } from '@/artwork/drawings/subjects/graduation';
import { GRADUATION_THEME } from '@/artwork/drawings/themes/graduation';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(GRADUATION_THEME, [
  {
    id: 'hats-off',
    title: 'Hats Off',
    altText: 'Painted caps, diplomas and rosettes tossed in the air',
    occasion: INVITATIONS.graduation,
    tags: ['diploma', 'high school', 'open house'],
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [
      { name: 'Blue', palette: PALETTES.varsity, stock: STOCKS.cream },
      { name: 'Teal', palette: PALETTES.scholar, stock: STOCKS.cream },
    ],
    wording: { overline: 'Hats off', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Daniel’s Graduation',
      startsAt: '2027-06-04T17:00',
      location: '14 Chestnut Hill',
      host: 'Ruth',
    },
  },
  {
    id: 'golden-laurels',
    title: 'Golden Laurels',
    altText: 'A gold foil cap and diploma inside a laurel crest',
    occasion: INVITATIONS.graduation,
    isPremium: true,
    tags: ['laurel', 'college', 'elegant'],
    subjects: { primarySubject: laurelCrest },
    layout: 'medallion',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [{ name: 'Navy', palette: PALETTES.scholar, stock: STOCKS.navy }],
    wording: { overline: 'With great pride', replyPrompt: 'Kindly reply to' },
    sample: {
      title: 'Imani Brooks',
      startsAt: '2027-05-22T18:00',
      location: 'The Faculty Club',
      host: 'Denise',
    },
  },
  {
    id: 'next-chapter',
    title: 'Next Chapter',
    altText: 'A cut-paper cap on a stack of books under bunting',
    occasion: INVITATIONS.graduation,
    isPremium: true,
    tags: ['books', 'kindergarten', 'preschool', 'kids'],
    layout: 'stage',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [
      { name: 'Sky', palette: PALETTES.varsity, stock: STOCKS.sky, bandStock: STOCKS.navy },
      { name: 'Butter', palette: PALETTES.varsity, stock: STOCKS.butter },
    ],
    wording: { overline: 'On to the next chapter', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Arjun did it!',
      startsAt: '2027-06-12T11:00',
      location: 'Oakfield School Lawn',
      host: 'Meera',
    },
  },
  {
    id: 'top-of-the-class',
    title: 'Top of the Class',
    altText: 'A block-printed frame of caps, diplomas and laurels',
    occasion: INVITATIONS.graduation,
    tags: ['diploma', 'laurel', 'open house'],
    layout: 'mirrorFrame',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { name: 'Cream', palette: PALETTES.varsity, stock: STOCKS.cream },
      { name: 'Sky', palette: PALETTES.varsity, stock: STOCKS.sky },
    ],
    wording: { overline: 'Come and cheer', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Lucía’s Grad Party',
      startsAt: '2027-06-19T16:00',
      location: '70 Mesa Drive',
      host: 'Carmen',
    },
  },
  {
    id: 'cap-toss',
    title: 'Cap Toss',
    altText: 'Cut-paper caps, diplomas and gold laurels on navy',
    occasion: SAVE_THE_DATES.graduation,
    tags: ['diploma', 'pattern', 'save the date'],
    layout: 'notchedLabel',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [
      { name: 'Navy', palette: PALETTES.scholar, stock: STOCKS.navy },
      { name: 'Peach', palette: PALETTES.scholar, stock: STOCKS.peach },
    ],
    sample: {
      title: 'Wei’s Graduation',
      startsAt: '2027-05-29T14:00',
      location: 'Madison, Wisconsin',
      host: 'Jun',
    },
  },
  {
    id: 'class-portrait',
    title: 'Class Portrait',
    altText: 'A large picture above a cut-paper diploma and a rosette',
    occasion: INVITATIONS.graduation,
    tags: ['portrait', 'senior', 'open house'],
    layout: 'widePhoto',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [
      { name: 'Navy', palette: PALETTES.scholar, stock: STOCKS.cream },
      { name: 'Mint', palette: PALETTES.scholar, stock: STOCKS.teal },
    ],
    wording: { overline: 'Cheers to the grad', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Maya Castillo',
      startsAt: '2027-06-05T15:00',
      location: '310 Sycamore Drive',
      host: 'Elena',
    },
  },
]);
