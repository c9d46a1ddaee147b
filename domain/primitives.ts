import { z } from 'zod';

export const idSchema = z.uuid();

/** A UTC time as `Date.toISOString` writes it, so that instants compare and sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = z.infer<typeof instantSchema>;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDuration(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function getCurrentInstant(): Instant {
  return new Date().toISOString();
}
