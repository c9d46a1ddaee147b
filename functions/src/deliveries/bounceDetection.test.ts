import { createMessage, createReport, RECIPIENT } from '@/tests/support/server/bounceMessages';
import { parseBounce } from './parseBounce';

const FAILURE_TEXT = `Your message could not be delivered to ${RECIPIENT}: 550 5.1.1 User unknown`;
const PERSON = 'Robin <robin@guest.example>';

it.each(['delayed', 'delivered', 'relayed', 'expanded'])(
  'ignores a report whose action is %s',
  async (Action) => {
    expect(await parseBounce(createReport({ fields: { Action } }))).toBeNull();
  },
);

it.each(['feedback-report', 'disposition-notification'])('ignores a %s', async (reportType) => {
  expect(await parseBounce(createReport({ reportType }))).toBeNull();
});

it.each([
  [
    'a delay warning by its text',
    createMessage('Could not deliver yet. This is a warning\nmessage only.'),
  ],
  [
    'a delay warning by its subject',
    createMessage(FAILURE_TEXT, { Subject: 'Delivery Status Notification (Delay)' }),
  ],
  ['a success notice', createMessage('Your message was successfully delivered.')],
  [
    'an out-of-office reply',
    createMessage('I am unable to deliver the cake.', {
      From: PERSON,
      'Return-Path': '<>',
      Subject: 'Away until May',
    }),
  ],
  [
    'a reply that quotes a bounce',
    createMessage(FAILURE_TEXT, { From: PERSON, Subject: 'Undeliverable?' }),
  ],
  [
    "a postmaster's own reply",
    createMessage(FAILURE_TEXT, { From: 'postmaster@guest.example', Subject: 'Re: Picnic' }),
  ],
  [
    'a bounce forwarded as an attachment',
    createMessage(createReport(), { From: PERSON, 'Content-Type': 'message/rfc822' }),
  ],
  [
    'a bounce forwarded with its parts inline',
    createReport({ headers: { From: PERSON, 'Content-Type': 'multipart/mixed; boundary=part' } }),
  ],
])('ignores %s', async (_description, message) => {
  expect(await parseBounce(message)).toBeNull();
});

it.each([
  ['X-Failed-Recipients', { 'X-Failed-Recipients': RECIPIENT }],
  [
    'a null sender and a failure subject',
    { From: 'gateway@guest.example', 'Return-Path': '<>', Subject: 'Returned mail' },
  ],
  ['a failure subject that ends in the event title', { Subject: 'Undeliverable: Picnic delayed' }],
])('recognises a bounce in another language by %s', async (_description, headers) => {
  expect(await parseBounce(createMessage('Zustellung fehlgeschlagen.', headers))).not.toBeNull();
});

it('recognises a report from a null sender in multipart/mixed', async () => {
  const headers = { From: '<>', 'Content-Type': 'multipart/mixed; boundary=part' };

  expect(await parseBounce(createReport({ headers }))).not.toBeNull();
});
