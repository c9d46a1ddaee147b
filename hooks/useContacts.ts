import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { indexContacts, type SearchableContact } from '@/domain/contacts';
import type { ContactsAccess, ContactsService } from '@/services/services';
import { useServices } from './useServices';

type ContactsState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'denied' }
  | { status: 'granted' | 'limited'; contacts: SearchableContact[] };

interface Contacts {
  state: ContactsState;
  retry: () => void;
  extendAccess: () => void;
}

async function readContacts(
  service: ContactsService,
  access: ContactsAccess,
): Promise<ContactsState> {
  if (access === 'denied') return { status: access };
  return { status: access, contacts: indexContacts(await service.listContacts()) };
}

/** Asks for access and reads the address book, again whenever the user returns from Settings. */
export function useContacts(): Contacts {
  const { contacts: service } = useServices();
  const [state, setState] = useState<ContactsState>({ status: 'loading' });

  const loadContacts = useCallback(
    (pendingAccess: Promise<ContactsAccess>) => {
      pendingAccess
        .then((access) => readContacts(service, access))
        .then(setState, () => setState({ status: 'failed' }));
    },
    [service],
  );

  useEffect(() => {
    loadContacts(service.requestAccess());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') loadContacts(service.getAccess());
    });
    return () => subscription.remove();
  }, [service, loadContacts]);

  return {
    state,
    retry: () => loadContacts(service.requestAccess()),
    extendAccess: () => loadContacts(service.extendAccess().then(service.getAccess)),
  };
}
