import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { createDesignText } from './occasion';

const sample = { startsAt: '2027-05-15T14:00', host: 'Dana', recipient: 'Ivy', sender: 'Jo' };

it('derives an invitation’s weekday and reply deadline from the start', () => {
  expect(
    createDesignText({ id: 'a', occasion: INVITATIONS.wedding, sample }).sampleText,
  ).toMatchObject({ dateTime: 'Saturday, May 15 at 2 PM', host: 'RSVP to Dana by May 8' });
});

it('gives a save-the-date a year, and no time or reply deadline', () => {
  expect(
    createDesignText({ id: 'a', occasion: SAVE_THE_DATES.wedding, sample }).sampleText,
  ).toMatchObject({ dateTime: 'Saturday, May 15, 2027', host: 'Invitation to follow from Dana' });
});

it('addresses and signs a greeting card', () => {
  expect(createDesignText({ id: 'a', occasion: CARDS.thankYou, sample }).sampleText).toMatchObject({
    recipient: 'For Ivy',
    title: 'Thank You',
    sender: 'With love, Jo',
  });
});
