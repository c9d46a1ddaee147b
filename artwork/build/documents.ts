import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DesignSource } from '@/artwork/engine/designSource';
import type { DesignDefinition, DesignDocument } from '@/domain/design';
import { renderCard } from '@/functions/src/images/renderCard';
import { listFiles, writeFileAtomically } from './files';
import { hashContents } from './hash';
import { DESIGN_DIRECTORY, GENERATED_DIRECTORY, LAYER_DIRECTORY } from './paths';

const PLACEHOLDER = { compositionWidth: 120, width: 15, quality: 50 };

function readDocument(path: string): DesignDocument {
  return JSON.parse(readFileSync(path, 'utf8')) as DesignDocument;
}

/** Returns the generated documents in catalogue order. */
export function readDesignDocuments(): DesignDocument[] {
  return listFiles(DESIGN_DIRECTORY, '.json')
    .map((file) => readDocument(join(DESIGN_DIRECTORY, file)))
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

export function listLayerFiles({ layers }: DesignDefinition): string[] {
  return [...new Set(layers.flatMap((layer) => (layer.type === 'bitmap' ? [layer.file] : [])))];
}

export function computeRevision(definition: DesignDefinition): string {
  const bitmaps = listLayerFiles(definition).map((file) =>
    readFileSync(join(LAYER_DIRECTORY, file)),
  );
  return hashContents([JSON.stringify(definition), ...bitmaps]);
}

async function renderPlaceholderUri(design: DesignDefinition): Promise<string> {
  const card = await renderCard({
    design,
    text: {},
    width: PLACEHOLDER.compositionWidth,
    assetDirectory: GENERATED_DIRECTORY,
  });
  const webp = await card
    .resize({ width: PLACEHOLDER.width })
    .removeAlpha()
    .webp({ quality: PLACEHOLDER.quality })
    .toBuffer();
  return `data:image/webp;base64,${webp.toString('base64')}`;
}

/** Writes the document of `source`. Its bitmaps must be up to date. */
export async function writeDesignDocument(source: DesignSource, sortIndex: number): Promise<void> {
  const path = join(DESIGN_DIRECTORY, `${source.id}.json`);
  const definition = source.createDefinition();
  const revision = computeRevision(definition);
  const previous = existsSync(path) ? readDocument(path) : undefined;
  const placeholderUri =
    previous?.revision === revision
      ? previous.placeholderUri
      : await renderPlaceholderUri(definition);
  const document: DesignDocument = { ...definition, revision, sortIndex, placeholderUri };
  writeFileAtomically(path, `${JSON.stringify(document)}\n`);
}
