import {
  convertContact,
  indexContacts,
  listContactAddresses,
  searchContacts,
  type DeviceContact,
} from './contacts';
import { LIMITS } from './limits';

function buildContact(overrides: Partial<DeviceContact>): DeviceContact {
  return { id: '1', name: '', emails: [], phones: [], ...overrides };
}

const ZOE = buildContact({
  name: 'Zoë O’Hara',
  emails: [{ label: 'home', value: 'Zo@Example.com' }],
  phones: [
    { label: 'home', value: '(202) 555-0100' },
    { label: 'iPhone', value: '(202) 555-0143' },
  ],
});

describe('indexContacts', () => {
  it('sorts by name regardless of case and accents, with unnamed contacts last', () => {
    const contacts = ['', 'Zed', 'Émile', ' ben'].map((name) => ({ ...ZOE, name }));

    expect(indexContacts(contacts).map(({ name }) => name)).toEqual(['ben', 'Émile', 'Zed', '']);
  });

  it('drops a contact that has neither a name nor an address', () => {
    expect(indexContacts([buildContact({ name: ' ' })])).toEqual([]);
  });
});

describe('searchContacts', () => {
  const contacts = indexContacts([ZOE, buildContact({ name: 'Ben' })]);

  it.each(['ohara zoe', 'zo@example', '(202) 555-01', '0143', '0'])(
    'finds one by "%s"',
    (query) => {
      expect(searchContacts(contacts, query)).toMatchObject([{ name: ZOE.name }]);
    },
  );
});

describe('listContactAddresses', () => {
  function listValues(contact: DeviceContact) {
    return listContactAddresses(contact, 'US').map(({ value }) => value);
  }

  it('lists the email, then the mobile, then the landline', () => {
    expect(listValues(ZOE)).toEqual(['zo@example.com', '+12025550143', '+12025550100']);
  });

  it.each([
    ['a fax number', { phones: [{ label: 'workFax', value: '2025550100' }] }],
    ['an incomplete number', { phones: [{ label: 'mobile', value: '(202) 555-0' }] }],
    ['a malformed email', { emails: [{ label: 'home', value: 'zo@' }] }],
  ])('leaves out %s', (_, addresses) => {
    expect(listValues(buildContact(addresses))).toEqual([]);
  });

  it('lists two spellings of one number once', () => {
    const phones = ['2025550143', '+1 202-555-0143'].map((value) => ({ label: '', value }));

    expect(listValues(buildContact({ phones }))).toEqual(['+12025550143']);
  });
});

describe('convertContact', () => {
  const landline = { channel: 'sms', label: 'home', value: '+12025550100' } as const;

  it('uses the chosen address and keeps one for the other channel', () => {
    expect(convertContact(ZOE, landline, 'US')).toEqual({
      name: ZOE.name,
      email: 'zo@example.com',
      phoneE164: landline.value,
      channel: 'sms',
    });
  });

  it('leaves out a landline that was not chosen, since a household shares it', () => {
    const email = { channel: 'email', label: 'home', value: 'zo@example.com' } as const;

    expect(convertContact({ ...ZOE, phones: [landline] }, email, 'US').phoneE164).toBeNull();
  });

  it('shortens a long name without leaving half of an emoji', () => {
    const letters = 'a'.repeat(LIMITS.recipientNameLength - 1);

    expect(convertContact({ ...ZOE, name: `${letters}🎉` }, landline, 'US').name).toBe(letters);
  });
});
