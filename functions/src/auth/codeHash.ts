import { createHmac } from 'node:crypto';
import type { Settings } from '@/functions/src/settings';

/** The hash is keyed, because an unkeyed hash of six digits is reversed by trying them all. */
export function hashCode(
  settings: Settings,
  { email, code }: { email: string; code: string },
): string {
  return createHmac('sha256', settings.SIGN_IN_CODE_KEY).update(`${email}:${code}`).digest('hex');
}
