export const MEDIA_FAULTS = ['none', 'refusal', 'timeout'] as const;
export type MediaFault = (typeof MEDIA_FAULTS)[number];

export const ALL_KEYS = 'all';

/** Makes the media server at `serverUrl` fail for every key. */
export async function setMediaFault(serverUrl: string, fault: MediaFault): Promise<void> {
  await fetch(`${serverUrl}/faults/${ALL_KEYS}`, { method: 'PUT', body: fault });
}

export async function getMediaFault(serverUrl: string): Promise<MediaFault> {
  const response = await fetch(`${serverUrl}/faults/${ALL_KEYS}`);
  return (await response.text()) as MediaFault;
}
