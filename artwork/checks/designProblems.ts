import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { LAYER_DIRECTORY } from '@/artwork/build/paths';
import { getContrastRatio } from '@/artwork/engine/core/color';
import type { TextField } from '@/domain/cardText';
import { designSchema, designTemplateSchema, type DesignDocument } from '@/domain/design';
import type { DesignKind } from '@/domain/designCategories';
import { listTextProblems } from './textProblems';

const REQUIRED_FIELDS: Record<DesignKind, TextField[]> = {
  invitation: ['title', 'dateTime', 'location', 'host'],
  saveTheDate: ['title', 'dateTime', 'location', 'host'],
  card: ['recipient', 'title', 'sender'],
};
const MIN_ENVELOPE_CONTRAST = 4.5;

/** Firestore rejects an array that directly contains an array. */
function hasNestedArray(value: unknown): boolean {
  if (Array.isArray(value) && value.some(Array.isArray)) return true;
  return typeof value === 'object' && value !== null && Object.values(value).some(hasNestedArray);
}

function listSchemaProblems(design: DesignDocument): string[] {
  const results = [
    designSchema.safeParse({ ...design, svgTemplateUrl: '', thumbUrl: '' }),
    designTemplateSchema.safeParse({ ...design, designId: design.id, artUrl: '' }),
  ];
  const problems = results.flatMap(({ error }) => (error ? [z.prettifyError(error)] : []));
  return hasNestedArray(design) ? [...problems, 'the document has a nested array'] : problems;
}

function listSlotProblems({ kind, textBlocks, sampleText }: DesignDocument): string[] {
  const fields = textBlocks.flatMap(({ slots }) => slots.map(({ field }) => field));
  return [
    ...REQUIRED_FIELDS[kind]
      .filter((field) => !fields.includes(field))
      .map((field) => `${field} has no slot`),
    ...fields.filter((field) => !sampleText[field]).map((field) => `${field} has no sample text`),
  ];
}

function listEnvelopeProblems({ colors: { envelope, liner, tint } }: DesignDocument): string[] {
  return ['#ffffff', liner, tint]
    .filter((background) => getContrastRatio(envelope, background) < MIN_ENVELOPE_CONTRAST)
    .map(
      (background) =>
        `colors.envelope has a contrast below ${MIN_ENVELOPE_CONTRAST} on ${background}`,
    );
}

function listMissingLayers({ layers, portraitLayer }: DesignDocument): string[] {
  return [...layers, portraitLayer]
    .filter((layer) => layer?.type === 'bitmap')
    .filter(({ file }) => !existsSync(join(LAYER_DIRECTORY, file)))
    .map(({ file }) => `${file} does not exist`);
}

/** Returns one line for each requirement that `design` does not meet. */
export async function listDesignProblems(design: DesignDocument): Promise<string[]> {
  const missingLayers = listMissingLayers(design);
  const problems = [
    ...listSchemaProblems(design),
    ...listSlotProblems(design),
    ...listEnvelopeProblems(design),
    ...(missingLayers.length > 0 ? missingLayers : await listTextProblems(design)),
  ];
  return [...new Set(problems)].map((problem) => `${design.id}: ${problem}`);
}
