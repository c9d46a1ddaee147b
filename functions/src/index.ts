import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './createFunctions';
import { createDependencies } from './dependencies';
import { parseSettings, SECRET_NAMES } from './settings';

setGlobalOptions({ secrets: SECRET_NAMES });

export = createFunctions(() =>
  createDependencies(initializeApp(), parseSettings(process.env), __dirname),
);
