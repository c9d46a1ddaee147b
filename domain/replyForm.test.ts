import { buildContent, buildGuest } from '@/tests/support/builders';
import {
  getFieldErrors,
  getInitialValues,
  parseGuestReply,
  type ReplyFormValues,
} from './replyForm';

function parseFields(fields: ReplyFormValues) {
  return parseGuestReply({ rsvp: 'yes', adults: '1', kids: '0', ...fields }, buildContent());
}

describe('parseGuestReply', () => {
  it.each([
    ['', 0],
    [undefined, 0],
    [' 2 ', 2],
    ['02', 2],
    ['２', 2],
    ['20', 20],
  ])('reads the headcount %j as %i', (kids, expected) => {
    expect(parseFields({ kids }).data?.kids).toBe(expected);
  });

  it.each(['21', '-1', '1.5', '1e1', '0x2', 'two'])('refuses the headcount %j', (kids) => {
    expect(getFieldErrors(parseFields({ kids }).error!)).toEqual({
      kids: 'Enter a number from 0 to 20.',
    });
  });

  it('ignores invalid headcounts in a "no"', () => {
    expect(parseFields({ rsvp: 'no', adults: 'two' }).data).toMatchObject({ adults: 0, kids: 0 });
  });

  it.each([
    [{ rsvp: undefined }, { rsvp: 'Choose Yes, Maybe or No.' }],
    [{ rsvp: 'pending' }, { rsvp: 'Choose Yes, Maybe or No.' }],
    [{ adults: '0' }, { adults: 'Add at least one adult or child.' }],
  ])('refuses %j', (fields, expected) => {
    expect(getFieldErrors(parseFields(fields).error!)).toEqual(expected);
  });
});

describe('getInitialValues', () => {
  it('offers one adult to a guest who declined', () => {
    expect(getInitialValues(buildGuest({ rsvp: 'no' })).adults).toBe('1');
  });

  it('keeps zero adults for a child who comes alone', () => {
    expect(getInitialValues(buildGuest({ rsvp: 'yes', kids: 1 })).adults).toBe('0');
  });

  it('ignores an unknown preselected answer', () => {
    expect(getInitialValues(buildGuest({ rsvp: 'maybe' }), 'sure').rsvp).toBe('maybe');
  });
});
