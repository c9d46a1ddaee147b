import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import type { ContactsAccess, ContactsService } from '@/services/services';

const FIELDS = [ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES] as const;

function toAccess({ granted, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  if (accessPrivileges === 'limited') return 'limited';
  return granted ? 'granted' : 'denied';
}

export const contactsService: ContactsService = {
  requestAccess: async () => toAccess(await requestPermissionsAsync()),
  getAccess: async () => toAccess(await getPermissionsAsync()),

  async listContacts() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, emails, phones }) => ({
      id,
      name: fullName ?? '',
      emails: emails.map(({ label, address }) => ({ label: label ?? '', value: address ?? '' })),
      phones: phones.map(({ label, number }) => ({ label: label ?? '', value: number ?? '' })),
    }));
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },
};
