import { z } from 'zod';

/** Accepts any form value. Browsers count a line break as one character, but submit it as CRLF. */
export const formTextSchema = z
  .string()
  .catch('')
  .transform((text) => text.replace(/\r\n?/g, '\n'));
