import { useFaults } from '@/dev/client/faults';
import { SAMPLE_PEOPLE } from '@/dev/seed/samplePeople';
import type { DeviceContact } from '@/domain/contacts';
import type { ContactsAccess, ContactsService } from '@/services/services';

const LIMITED_ACCESS_STEP = 4;

const CONTACTS: DeviceContact[] = [
  ...SAMPLE_PEOPLE.map(({ name, email, phoneE164 }) => ({
    name,
    emails: email ? [{ label: 'home', value: email }] : [],
    phones: phoneE164 ? [{ label: 'mobile', value: phoneE164 }] : [],
  })),
  {
    name: 'Andre Silva',
    emails: [],
    phones: [
      { label: 'home', value: '(202) 555-0103' },
      { label: 'mobile', value: '(202) 555-0104' },
    ],
  },
  { name: 'Bree Lawson', emails: [], phones: [] },
  { name: '', emails: [], phones: [{ label: 'mobile', value: '202-555-0199' }] },
].map((contact, index) => ({ ...contact, id: String(index) }));

let sharedContactCount = LIMITED_ACCESS_STEP;

function getAccess(): Promise<ContactsAccess> {
  const { contactsAccess } = useFaults.getState();
  return contactsAccess === 'failing'
    ? Promise.reject(new Error('The dev panel made contacts fail'))
    : Promise.resolve(contactsAccess);
}

export const previewContacts: ContactsService = {
  getAccess,
  requestAccess: getAccess,
  listContacts: async () =>
    (await getAccess()) === 'limited' ? CONTACTS.slice(0, sharedContactCount) : CONTACTS,
  extendAccess: () => {
    sharedContactCount += LIMITED_ACCESS_STEP;
    return Promise.resolve();
  },
};
