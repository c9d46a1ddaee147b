import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

const MAX_BODY_BYTES = 64 * 1024;

export const limitFormSize = bodyLimit({ maxSize: MAX_BODY_BYTES });

/** Accepts any form value. Browsers count a line break as one character, but submit it as CRLF. */
export const formTextSchema = z
  .string()
  .catch('')
  .transform((text) => text.replace(/\r\n?/g, '\n'));

/** Accepts any form body, so that a refused form can be shown again as it was typed. */
export const formValuesSchema = z.record(z.string(), formTextSchema);
