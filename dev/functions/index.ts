import { createFunctions } from '@/functions/src/createFunctions';
import { createLocalDependencies } from './localDependencies';

export = createFunctions(() => createLocalDependencies());
