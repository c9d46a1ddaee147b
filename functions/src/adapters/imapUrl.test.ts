import { parseImapUrl } from './imapUrl';

it.each([
  ['imaps://user:secret@mail.example', { port: 993, secure: true, mailbox: 'INBOX' }],
  ['imap://user:secret@mail.example/', { port: 143, secure: false, mailbox: 'INBOX' }],
  [
    'imap://user:secret@[::1]:1143/Mail/Old%20bounces',
    { host: '::1', port: 1143, mailbox: 'Mail/Old bounces' },
  ],
  ['imaps://a%40app.example:p%2Fw@mail.example', { auth: { user: 'a@app.example', pass: 'p/w' } }],
])('parses %s', (imapUrl, expected) => {
  expect(parseImapUrl(imapUrl)).toMatchObject(expected);
});

it.each([
  'mail.example',
  'https://user:secret@mail.example',
  'imaps://mail.example',
  'imaps://user:100%@mail.example',
])('returns null for %s', (imapUrl) => {
  expect(parseImapUrl(imapUrl)).toBeNull();
});
