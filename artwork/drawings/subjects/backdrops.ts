import { repeatAround, type Subject } from '@/artwork/engine/techniques/subject';

export const sunburst: Subject = {
  id: 'sunburst',
  pixelSize: 860,
  maxTilt: 180,
  parts: [
    {
      name: 'long ray',
      kind: 'detail',
      role: 'wood',
      shape: { blade: 'pointed', length: 34, width: 2.2 },
      copies: repeatAround({ count: 36, radius: 68 }),
    },
    {
      name: 'short ray',
      kind: 'detail',
      role: 'wood',
      shape: { blade: 'pointed', length: 18, width: 1.6 },
      copies: repeatAround({ count: 36, radius: 72, phase: 5 }),
    },
    {
      name: 'ray tip',
      kind: 'detail',
      role: 'wood',
      shape: { radius: 1 },
      copies: repeatAround({ count: 36, radius: 96, phase: 5 }),
    },
  ],
};
