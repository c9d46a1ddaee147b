import {
  containsAddress,
  findAddresses,
  hasConflictingAddresses,
  splitAroundAddresses,
  type AddressMatch,
  type GuestCandidate,
} from './guestImportAddresses';
import { extractName, isCapitalizedName, removeMarkup, scoreName } from './guestImportNames';

const TIME = /\d\d?[:.]\d\d(?::\d\d)?(?: ?[ap]\.? ?m\b\.?)?/.source;
const DATE =
  /\d{1,4}[./-]\d\d?[./-]\d{1,4}|[a-z]{3,9} \d\d?,? \d{4}|\d\d? [a-z]{3,9} \d{4}|[a-z]{2,6}day/
    .source;
const SENDER = '([^:@\\t]{1,60}):(?: |$)';
const CHAT_PREFIXES = [
  `^\\[[^\\]@]{0,30}\\d:\\d\\d[^\\]@]{0,30}\\] ?(?:${SENDER})?`,
  `^(?:(?:${DATE}),? (?:at )?)?${TIME} (?:[-–] (?:${SENDER})?|${SENDER})`,
  `^([^:@\\t]{1,60}) [[(](?:(?:${DATE}),? )?${TIME}[\\])]:? `,
].map((source) => new RegExp(source, 'i'));
const UNTIMED_MESSAGE = /^([^:]+): (.+)$/;
export const MAIL_FIELD = /^(?:to|cc|bcc|from): */i;
/** In `"a@example.com" <a@example.com>`, the display name repeats the address. */
const REPEATED_ADDRESS = /(?<![^\s,;])["']?([^\s"'<>,;]+)["']? ?(?=<(?:mailto:)?\1>)/gi;
const SELF_REFERENCE = /(?:^| )(?:my|our|mine|ours|me|us|it['’]?s|here)(?: is|['’]s| at| on)?$/i;
const SENTENCE = /[?!]|(?:^| )(?:is|are|you|use|[Pp]lease|[Tt]hanks|[Cc]all|[Tt]ext|RSVP)(?: |$)/;
/** Text between an address and the next separator is a note about the previous person. */
const LEADING_NOTE = /^[^,;|\t"“]*[,;|\t]/;

function matchChatPrefix(line: string): RegExpExecArray | undefined {
  return CHAT_PREFIXES.map((prefix) => prefix.exec(line)).find((match) => match !== null);
}

export function isChatLine(line: string): boolean {
  return matchChatPrefix(line) !== undefined;
}

/** `message` is the whole of `line` if it has no chat prefix. */
export function splitChatLine(line: string): { sender: string | undefined; message: string } {
  const [prefix = '', ...senderCaptures] = matchChatPrefix(line) ?? [];
  return { sender: senderCaptures.find(Boolean), message: line.slice(prefix.length) };
}

export function isMessageText(text: string): boolean {
  return SENTENCE.test(text) || SELF_REFERENCE.test(text);
}

/** Starts a group at each name, and around each address in angle brackets. */
function groupAddresses(text: string, matches: AddressMatch[]): GuestCandidate[] {
  const names = splitAroundAddresses(text, matches).map(
    (segment, index) =>
      (index > 0 && extractName(segment.replace(LEADING_NOTE, ''))) || extractName(segment),
  );
  const isBracketed = matches.map(({ end }) => text[end] === '>');
  const [leadingName = ''] = names;
  // A second text that is less like a name than the first is a note.
  const [firstScore = 0, secondScore = -1] = names
    .slice(leadingName ? 0 : 1)
    .slice(0, 2)
    .filter(Boolean)
    .map(scoreName);
  const hasSecondPerson = secondScore >= firstScore;
  if (matches.length === 1 || (!hasConflictingAddresses(matches) && !hasSecondPerson)) {
    const name =
      leadingName || names.find((other) => scoreName(other) > 0 && !SENTENCE.test(other));
    return [{ name: name ?? '', addresses: matches }];
  }

  const isNameLast = leadingName === '' && names.at(-1) !== '';
  const groups: GuestCandidate[] = [];
  let startIndex = 0;
  for (let index = 1; index <= matches.length; index++) {
    if (index === matches.length || names[index] || isBracketed[index] || isBracketed[index - 1]) {
      const name = names[isNameLast ? index : startIndex] ?? '';
      groups.push({ name, addresses: matches.slice(startIndex, index) });
      startIndex = index;
    }
  }
  return groups.flatMap((group) => {
    if (!hasConflictingAddresses(group.addresses)) return group;
    if (group.name) return { ...group, isAmbiguous: true };
    return group.addresses.map((address) => ({ name: '', addresses: [address] }));
  });
}

/** Reads a line of free text. A chat message that names nobody is about its sender. */
export function readLine(line: string): GuestCandidate[] {
  const chatLine = splitChatLine(line);
  const text = removeMarkup(chatLine.message).replace(MAIL_FIELD, '').replace(REPEATED_ADDRESS, '');
  const matches = findAddresses(text);
  if (matches.length === 0) return [];

  return groupAddresses(text, matches).map((group, _index, groups) => {
    const { name, addresses } = group;
    const isAmbiguous = group.isAmbiguous ?? SENTENCE.test(name);
    if (groups.length > 1) {
      const sourceText = [name, ...addresses.map((address) => address.text)].join(' ').trim();
      return { name, addresses, isAmbiguous, sourceText };
    }
    const [, speaker = '', message = ''] = UNTIMED_MESSAGE.exec(name) ?? [];
    if (name && !SELF_REFERENCE.test(name)) {
      return { name: isCapitalizedName(message) ? message : name, addresses, isAmbiguous };
    }
    const sender = chatLine.sender ?? speaker;
    return { ...group, name: containsAddress(sender) ? '' : extractName(sender.replace(/^~/, '')) };
  });
}
