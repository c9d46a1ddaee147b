import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatColor } from '@/artwork/engine/core/color';
import type { DesignSource } from '@/artwork/engine/designSource';
import type { DesignDefinition, DesignDocument } from '@/domain/design';
import { renderCard } from '@/functions/src/images/renderCard';
import { readGroupDesigns } from '@/scripts/catalogue/readDesigns';
import { writeFileAtomically } from './files';
import { hashContents } from './hash';
import { DESIGN_DIRECTORY, GENERATED_DIRECTORY, LAYER_DIRECTORY } from './paths';

const PLACEHOLDER = { compositionWidth: 120, width: 15, quality: 50 };

type Placeholder = Pick<DesignDocument, 'placeholderUri' | 'placeholderColor'>;

export function computeRevision({ definition, bitmaps }: DesignSource): string {
  const contents = bitmaps.map(({ file }) => readFileSync(join(LAYER_DIRECTORY, file)));
  return hashContents([JSON.stringify(definition), ...contents]);
}

async function renderPlaceholder(design: DesignDefinition): Promise<Placeholder> {
  const card = await renderCard({
    design,
    text: {},
    width: PLACEHOLDER.compositionWidth,
    assetDirectory: GENERATED_DIRECTORY,
  });
  const { r, g, b } = (await card.stats()).dominant;
  const webp = await card
    .resize({ width: PLACEHOLDER.width })
    .webp({ quality: PLACEHOLDER.quality })
    .toBuffer();
  return {
    placeholderUri: `data:image/webp;base64,${webp.toString('base64')}`,
    placeholderColor: formatColor([r, g, b]),
  };
}

/** Writes one document for each of `sources`, whose bitmaps must be up to date. */
export async function writeGroupDocuments(
  groupName: string,
  sources: DesignSource[],
): Promise<DesignDocument[]> {
  const previousDocuments = readGroupDesigns(groupName);
  const documents = await Promise.all(
    sources.map(async (source) => {
      const revision = computeRevision(source);
      const unchanged = previousDocuments.find((document) => document.revision === revision);
      return (
        unchanged ?? {
          ...source.definition,
          revision,
          ...(await renderPlaceholder(source.definition)),
        }
      );
    }),
  );
  const lines = documents.map((document) => JSON.stringify(document));
  writeFileAtomically(join(DESIGN_DIRECTORY, `${groupName}.json`), `[\n${lines.join(',\n')}\n]\n`);
  return documents;
}
