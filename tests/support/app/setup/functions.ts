import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { createFunctions } from '@/functions/src/createFunctions';
import { retryClosedTransactions } from '@/tests/support/server/retryClosedTransactions';

// `prepareEventImages` only fills a cache, at two seconds of CPU time for each sent event.
const { prepareEventImages, ...functions } = createFunctions(() => {
  const dependencies = createLocalDependencies();
  retryClosedTransactions(dependencies.database.firestore);
  return dependencies;
});

export = functions;
