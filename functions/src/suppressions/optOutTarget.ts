import type { Channel } from '@/domain/contactChannels';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { Dependencies } from '@/functions/src/dependencies';
import { readLink } from '@/functions/src/links/links';
import { isSuppressed, setSuppressed } from './suppressions';

/** What the opt-out page of one link switches off. */
export interface OptOutTarget {
  scope: Channel | 'digest';
  /** Whether the link also has a page to go back to. */
  hasPage: boolean;
  isOptedOut: boolean;
  setOptedOut: (isOptedOut: boolean) => Promise<unknown>;
}

async function readAddressTarget(
  dependencies: Dependencies,
  channel: Channel,
  address: string,
): Promise<Omit<OptOutTarget, 'hasPage'>> {
  return {
    scope: channel,
    isOptedOut: await isSuppressed(dependencies.database, address),
    setOptedOut: (isOptedOut) => setSuppressed(dependencies, { channel, address }, isOptedOut),
  };
}

/** Rejects with the refusal `eventNotFound` if `token` leads nowhere. */
export async function readOptOutTarget(
  dependencies: Dependencies,
  token: string,
): Promise<OptOutTarget> {
  const { database } = dependencies;
  const link = await readLink(database, token);
  switch (link.targetType) {
    case 'event':
      throw new RefusalError({ reason: 'eventNotFound' });
    case 'guest':
    case 'card':
      if (!link.sentTo) throw new RefusalError({ reason: 'addressUnverified' });
      return {
        ...(await readAddressTarget(dependencies, link.sentTo.channel, link.sentTo.address)),
        hasPage: true,
      };
    case 'eventTest':
    case 'cardTest':
      return {
        ...(await readAddressTarget(dependencies, 'email', getAddress(link.recipient))),
        hasPage: true,
      };
    case 'coHost':
      return { ...(await readAddressTarget(dependencies, 'email', link.email)), hasPage: false };
    case 'digest':
      return {
        scope: 'digest',
        hasPage: false,
        isOptedOut: !(await readUser(database, link.userId)).receivesDigest,
        setOptedOut: (isOptedOut) =>
          database.users.doc(link.userId).update({ receivesDigest: !isOptedOut }),
      };
  }
}
