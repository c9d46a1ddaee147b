import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

// `prepareEventImages` only fills a cache, at two seconds of CPU time for each sent event.
const { prepareEventImages, ...functions } = createFunctions(() => createLocalDependencies());

export = functions;
