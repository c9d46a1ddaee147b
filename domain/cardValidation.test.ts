import { TEST_NOW } from '@/tests/support/builders';
import { getSendTimeRefusal } from './cardValidation';
import { getRefusalReason } from './refusal';

describe("a card's send time, chosen on 2027-05-01 at 16:00 UTC", () => {
  it.each([
    [null, null],
    ['2027-04-30T16:00:00.000Z', 'sendTimeTooSoon'],
    ['2027-05-01T16:04:59.999Z', 'sendTimeTooSoon'],
    ['2027-05-01T16:05:00.000Z', null],
    ['2028-05-01T16:00:00.000Z', null],
    ['2028-05-01T16:00:00.001Z', 'sendTimeTooLate'],
  ])('%s has the refusal %s', (sendAt, reason) => {
    expect(getRefusalReason(getSendTimeRefusal(sendAt, TEST_NOW))).toBe(reason);
  });
});
