import { cp, rm } from 'node:fs/promises';
import { bundleFunctions } from '@/scripts/functions/bundleFunctions';

export const FUNCTIONS_ENTRY_POINT = 'functions/src/index.ts';

/** Writes the deployable `functions/lib/` and returns the paths of the modules in it. */
export async function buildFunctions(): Promise<string[]> {
  await rm('functions/lib', { recursive: true, force: true });
  await cp('artwork/generated/layers', 'functions/lib/layers', { recursive: true });
  return bundleFunctions({ entryPoint: FUNCTIONS_ENTRY_POINT, packageDirectory: 'functions' });
}
