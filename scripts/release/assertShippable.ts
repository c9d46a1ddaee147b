const UNSHIPPED_PATH = /^(dev|tests|bench|scripts|artwork(?!\/generated))\//;

/** Throws if `sources` hold tooling. Finding `entryPoint` proves that their paths are comparable. */
export function assertShippable(sources: string[], entryPoint: string): void {
  if (!sources.includes(entryPoint))
    throw new Error(`sources does not contain entryPoint "${entryPoint}"`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_PATH.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The bundle of ${entryPoint} contains ${unshippedSources.join(', ')}`);
}
