import { runMain, SetupError } from '@/dev/stack/prerequisites';
import { assertShippable } from './release/assertShippable';
import { buildApp, listBundleSources } from './release/buildApp';
import { buildFunctions, FUNCTIONS_ENTRY_POINT } from './release/buildFunctions';

/** Usage: `build.ts <app | functions>` */
runMain(async () => {
  const target = process.argv[2];
  if (target === 'app') {
    for (const bundle of await buildApp()) {
      assertShippable(await listBundleSources(bundle), 'index.tsx');
      console.log(`Built ${bundle.bundlePath}`);
    }
  } else if (target === 'functions') {
    assertShippable(await buildFunctions(), FUNCTIONS_ENTRY_POINT);
    console.log('Built functions/lib');
  } else {
    throw new SetupError(`Target "${target}" is neither "app" nor "functions".`);
  }
  return 0;
});
