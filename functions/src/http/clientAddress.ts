/** Callers control the earlier entries of `X-Forwarded-For`. The platform appends the last. */
export function getClientAddress(forwardedFor = ''): string {
  return forwardedFor.split(',').at(-1)?.trim() ?? '';
}
