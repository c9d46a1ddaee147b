import { buildPublishedEvent, buildReplyOptions } from '@/tests/support/builders';
import { areToolsOpen } from './eventStatus';
import { normalizeGiftLink } from './replyOptions';

describe('normalizeGiftLink', () => {
  it.each([
    [' example.com/our-list ', 'https://example.com/our-list'],
    ['See our list: https://example.com/l?id=4 today', 'https://example.com/l?id=4'],
    ['Our list is at https://example.com/list.', 'https://example.com/list'],
    ['javascript:alert(1)', null],
    ['dana@example.com', null],
    ['no gifts please', null],
  ])('turns %j into %j', (input, expected) => {
    expect(normalizeGiftLink(input)).toBe(expected);
  });
});

describe('the potluck, polls and board of a party on May 15 with a deadline on May 10', () => {
  it.each([
    [false, '2027-05-12T16:00:00.000Z', false],
    [true, '2027-05-12T16:00:00.000Z', true],
    [true, '2027-05-16T16:00:00.000Z', false],
  ])('with keepsToolsOpen %s at %s are open: %s', (keepsToolsOpen, now, isOpen) => {
    const event = buildPublishedEvent({
      rsvpDeadline: '2027-05-11T03:59:59.999Z',
      replyOptions: buildReplyOptions({ keepsToolsOpen }),
    });

    expect(areToolsOpen(event, now)).toBe(isOpen);
  });
});
