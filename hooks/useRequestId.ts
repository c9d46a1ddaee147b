import { useState } from 'react';
import { createId } from '@/services/device/createId';

/** Returns a function that gives one id for each content, so that only an exact retry is a repeat. */
export function useRequestId(): (content: unknown) => string {
  const [idsByContent] = useState(() => new Map<string, string>());
  return (content) => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? createId();
    idsByContent.set(key, id);
    return id;
  };
}
