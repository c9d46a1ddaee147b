import type { DesignDocument } from '@/domain/design';

function listSharedKeys(
  designs: DesignDocument[],
  keyName: string,
  getKey: (design: DesignDocument) => string,
): string[] {
  const firstIdsByKey = new Map<string, string>();
  return designs.flatMap((design) => {
    const key = getKey(design);
    const firstId = firstIdsByKey.get(key);
    if (firstId) return [`${design.id} (${design.theme}): has the ${keyName} of ${firstId}`];
    firstIdsByKey.set(key, `${design.id} (${design.theme})`);
    return [];
  });
}

const PALETTE_SUFFIX = /-\w+\.webp$/;

/** Leaves out positions and colours, because neither a seed nor a colourway makes a composition. */
function describeComposition({ layout, layers, tags }: DesignDocument): string {
  const figures = layers
    .flatMap((layer) => (layer.type === 'bitmap' ? [layer.file] : []))
    .filter((file) => !/^(stocks|backdrops)\//.test(file))
    .map((file) => (file.startsWith('motifs/') ? file.replace(PALETTE_SUFFIX, '') : file));
  const ages = tags.filter((tag) => /^\d+$/.test(tag));
  return [layout, ...ages, ...[...new Set(figures)].sort()].join();
}

/** Returns one line for each design that repeats what must be unique in the catalogue. */
export function listDuplicateProblems(designs: DesignDocument[]): string[] {
  const compositions = designs.filter(({ id, compositionId }) => id === compositionId);
  return [
    ...listSharedKeys(designs, 'id', ({ id }) => id),
    ...listSharedKeys(designs, 'artwork', ({ layers }) => JSON.stringify(layers)),
    ...listSharedKeys(compositions, 'layout, subjects and technique', describeComposition),
    ...listSharedKeys(compositions, 'title', ({ title }) => title),
    ...listSharedKeys(
      designs.filter(({ portraitLayer }) => portraitLayer),
      'lead character',
      ({ characters }) => characters[0] ?? '',
    ),
  ];
}
