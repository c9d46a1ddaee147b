import type { TestServer } from './createTestServer';

/** Returns the token of a guest or a card's recipient, preferring one that was sent to them. */
export async function readLinkToken(
  { database }: TestServer,
  idField: 'guestId' | 'recipientId',
  id: string,
) {
  const { docs } = await database.links.where(idField, '==', id).get();
  return (docs.find((snapshot) => snapshot.get('sentTo')) ?? docs[0]).id;
}
