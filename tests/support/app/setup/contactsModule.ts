import { Platform } from 'react-native';
import { phone, type NativeContact } from '@/tests/support/app/phone';

async function getPermissions() {
  const accessPrivileges = { granted: 'all', limited: 'limited', denied: 'none' }[
    phone.contactsAccess
  ];
  return {
    granted: phone.contactsAccess !== 'denied',
    ...(Platform.OS === 'ios' && { accessPrivileges }),
  };
}

async function getAllDetails(fields: (keyof NativeContact)[]) {
  if (phone.contactsAccess === 'denied') throw new Error('The contacts permission is missing');
  return phone.contacts.map((contact) =>
    Object.fromEntries(['id' as const, ...fields].map((field) => [field, contact[field]])),
  );
}

async function presentAccessPicker() {
  phone.contacts = [...phone.contacts, ...phone.unsharedContacts];
  phone.unsharedContacts = [];
}

class Contact {
  static getAllDetails = getAllDetails;
  static presentAccessPicker = presentAccessPicker;

  /** jest-expo drops the static members of a class that has no instance method. */
  getDetails() {}
}

/** Replaces the native module under expo-contacts with one that reads `phone`. */
export const contactsModule = {
  getPermissionsAsync: getPermissions,
  requestPermissionsAsync: getPermissions,
  Contact,
};
