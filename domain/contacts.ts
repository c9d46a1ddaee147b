import { formatPhone, normalizeEmail, normalizePhone, type Channel } from './contactChannels';
import { LIMITS } from './limits';
import type { Recipient } from './recipient';
import { filterBySearchText, normalizeSearchText } from './searchText';

interface LabelledValue {
  /** Such as "mobile" or "work", in the phone's language. */
  label: string;
  value: string;
}

/** An entry of the phone's address book, as it is stored there. */
export interface DeviceContact {
  id: string;
  name: string;
  emails: LabelledValue[];
  phones: LabelledValue[];
}

export interface SearchableContact extends DeviceContact {
  searchText: string;
}

/** A valid address of a contact. `value` is normalised. */
export interface ContactAddress extends LabelledValue {
  channel: Channel;
}

const MOBILE_LABEL = /mobi|móvil|cell|celular|iphone|portable|handy/i;
const FAX_OR_PAGER_LABEL = /fax|pager/i;
const PHONE_QUERY = /^[\d\s()+.-]+$/;
/** A national number such as "07400 123456" loses this digit in its international form. */
const TRUNK_PREFIX = /^0(?=\d)/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function compareContacts(first: SearchableContact, second: SearchableContact): number {
  if (!first.name !== !second.name) return first.name ? -1 : 1;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Sorts by name, with unnamed contacts last. Parsing numbers is slow, so that is left to each row. */
export function indexContacts(contacts: DeviceContact[]): SearchableContact[] {
  return contacts
    .map((contact) => {
      const name = contact.name.trim();
      const emails = contact.emails.map(({ value }) => value);
      const phones = contact.phones.map(({ value }) => extractDigits(value));
      return {
        ...contact,
        name,
        searchText: normalizeSearchText([name, ...emails, ...phones].join(' ')),
      };
    })
    .filter(({ searchText }) => searchText !== '')
    .sort(compareContacts);
}

export function searchContacts<Item extends { searchText: string }>(
  contacts: Item[],
  query: string,
): Item[] {
  if (!PHONE_QUERY.test(query)) return filterBySearchText(contacts, query);
  return filterBySearchText(contacts, extractDigits(query).replace(TRUNK_PREFIX, ''));
}

/** Returns the valid addresses in order of preference: emails, mobile numbers, other numbers. */
export function listContactAddresses(
  { emails, phones }: DeviceContact,
  region: string | null,
): ContactAddress[] {
  const rankedPhones = [
    ...phones.filter(({ label }) => MOBILE_LABEL.test(label)),
    ...phones.filter(({ label }) => !FAX_OR_PAGER_LABEL.test(label)),
  ];
  return [
    ...emails.map(({ label, value }) => ({
      channel: 'email',
      label,
      value: normalizeEmail(value),
    })),
    ...rankedPhones.map(({ label, value }) => ({
      channel: 'sms',
      label,
      value: normalizePhone(value, region),
    })),
  ]
    .filter((address): address is ContactAddress => address.value !== null)
    .filter(
      (address, index, addresses) =>
        addresses.findIndex(({ value }) => value === address.value) === index,
    );
}

/**
 * Keeps an address for the other channel too, so that the host can switch later. A landline is kept
 * only if it was chosen, because it would merge everyone in the household into one guest.
 */
export function convertContact(
  contact: DeviceContact,
  chosenAddress: ContactAddress,
  region: string | null,
): Omit<Recipient, 'id'> {
  const personalAddresses = listContactAddresses(contact, region).filter(
    ({ channel, label }) => channel === 'email' || MOBILE_LABEL.test(label),
  );
  const addresses = [chosenAddress, ...personalAddresses];
  return {
    name: contact.name.slice(0, LIMITS.recipientNameLength).replace(TRAILING_HIGH_SURROGATE, ''),
    email: addresses.find(({ channel }) => channel === 'email')?.value ?? null,
    phoneE164: addresses.find(({ channel }) => channel === 'sms')?.value ?? null,
    channel: chosenAddress.channel,
  };
}

export function formatContactAddress(
  { channel, value }: ContactAddress,
  region: string | null,
): string {
  return channel === 'sms' ? formatPhone(value, region) : value;
}
