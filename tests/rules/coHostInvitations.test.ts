import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  expectDenied,
  getRoleEmail,
  listAllowedOperations,
  listRolesExcept,
  setUpRulesTest,
  USER_IDS,
} from '@/tests/support/setUpRulesTest';

const INVITATION_PATH = 'coHostInvitations/first';
const invitation = {
  email: getRoleEmail('invited co-host'),
  inviterId: USER_IDS.owner,
  title: 'Picnic',
};
const clients = setUpRulesTest({ [INVITATION_PATH]: invitation });

function listInvitationsTo(email: string, role: keyof typeof clients) {
  return getDocs(
    query(collection(clients[role], 'coHostInvitations'), where('email', '==', email)),
  );
}

describe('a co-host invitation', () => {
  const otherRoles = [...listRolesExcept('invited co-host'), 'unverified invitee'] as const;

  it('is read-only for the invitee', async () => {
    expect(
      await listAllowedOperations(clients['invited co-host'], INVITATION_PATH, invitation),
    ).toEqual(['get']);
  });

  it('is listed by the invitee’s address', async () => {
    expect((await listInvitationsTo(invitation.email, 'invited co-host')).size).toBe(1);
  });

  it.each(otherRoles)('is inaccessible to the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], INVITATION_PATH, invitation)).toEqual([]);
  });

  it.each(otherRoles)('cannot be listed by the %s', async (role) => {
    await expectDenied(listInvitationsTo(invitation.email, role));
  });
});

describe('listing the invitations to one’s own address', () => {
  it.each(['user being deleted', 'deleted user'] as const)('is denied for the %s', async (role) => {
    await expectDenied(listInvitationsTo(getRoleEmail(role), role));
  });
});
