import pMap from 'p-map';
import type { CallableRequest } from '@/domain/callables';
import { addDuration, MINUTE_MS } from '@/domain/primitives';
import type { User } from '@/domain/user';
import { readUser } from '@/functions/src/auth/accounts';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { logError } from '@/functions/src/logging/logError';
import { removeUserData } from './removeUserData';

/** Outlasts every callable that began before the request, so the last pass sees their writes. */
const FINAL_PASS_DELAY_MS = 2 * MINUTE_MS;
const MAX_USERS_PER_RUN = 20;

/** Marks the account, then removes its data. `finishAccountDeletions` resumes after a failure. */
export async function deleteAccount(
  dependencies: Dependencies,
  { cancelsEvents }: CallableRequest<'deleteAccount'>,
  { id }: Pick<SignedInUser, 'id'>,
): Promise<null> {
  const { database, getNow } = dependencies;
  const user = {
    ...(await readUser(database, id)),
    deletion: { requestedAt: getNow(), cancelsEvents },
  };
  await database.users.doc(id).update({ deletion: user.deletion });
  await removeUserData(dependencies, user).catch((error: unknown) =>
    logError(error, `The deletion of user ${id} was interrupted`),
  );
  return null;
}

async function finishDeletion(dependencies: Dependencies, user: User): Promise<void> {
  await removeUserData(dependencies, user);
  await dependencies.database.users.doc(user.id).delete();
}

export async function finishAccountDeletions(dependencies: Dependencies): Promise<void> {
  const { database, getNow } = dependencies;
  const users = await queryDocuments(
    database.users
      .where('deletion.requestedAt', '<=', addDuration(getNow(), -FINAL_PASS_DELAY_MS))
      .limit(MAX_USERS_PER_RUN),
  );
  await pMap(users, (user) => finishDeletion(dependencies, user), {
    concurrency: 2,
    stopOnError: false,
  });
}
