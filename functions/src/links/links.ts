import { randomBytes } from 'node:crypto';
import type { Settings } from '@/functions/src/settings';

const TOKEN_BYTE_COUNT = 16;

export function createLinkToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function getGuestPageUrl(settings: Settings, linkToken: string): string {
  return `${settings.GUEST_PAGE_URL}/${linkToken}`;
}
