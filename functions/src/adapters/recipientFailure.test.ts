import { classifyRecipientFailure } from './recipientFailure';

it.each([
  ['5.1.1', ''],
  ['5.2.1', 'This account is disabled'],
  ['5.0.0', "This user doesn't have a guest.example account"],
  ['5.7.1', 'No such user'],
  ['5.4.1', '550 5.4.1 Recipient address rejected: Access denied'],
  ['4.0.0', 'Lookup of geust.example responded with code NXDOMAIN'],
  [null, '<quota@guest.example>: User unknown'],
])('classifies status %s with diagnostic %j as badMailbox', (status, diagnostic) => {
  expect(classifyRecipientFailure(status, diagnostic)).toBe('badMailbox');
});

it.each([
  ['5.2.2', ''],
  ['5.1.1', 'Mailbox is over quota'],
  ['5.2.1', 'The user is receiving mail at a rate that prevents delivery'],
  ['5.1.8', 'Domain not found'],
  ['5.1.0', 'Sender address rejected: User unknown'],
  ['5.1.0', "Unknown address error 550-'Refused by policy'"],
  ['5.0.0', 'Connected but my name was rejected: 501 Invalid domain name'],
  ['4.4.7', 'Host not found, message expired'],
  [null, 'Requested action not taken'],
])('classifies status %s with diagnostic %j as refusedByRecipient', (status, diagnostic) => {
  expect(classifyRecipientFailure(status, diagnostic)).toBe('refusedByRecipient');
});
