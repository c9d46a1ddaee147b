import { includeParts, type Subject } from '@/artwork/engine/techniques/subject';
import {
  callaLilyTrio,
  fernFrondSprig,
  lilyOfTheValley,
  madonnaLily,
  speckledLily,
  stephanotis,
} from './lilies';
import { satinBow } from './peonyBouquet';
import { repeatInArc } from './repeats';

export const lilySheaf: Subject = {
  id: 'lilySheaf',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    ...includeParts(
      fernFrondSprig.parts,
      { offset: [-62, -34], rotation: -50, scale: 0.72, isFlipped: true },
      { offset: [62, -34], rotation: 50, scale: 0.72 },
      { offset: [-54, 16], rotation: -84, scale: 0.55, isFlipped: true },
      { offset: [54, 16], rotation: 84, scale: 0.55 },
    ),
    ...includeParts(
      lilyOfTheValley.parts,
      { offset: [-40, -58], rotation: -22, scale: 0.72, isFlipped: true },
      { offset: [42, -56], rotation: 24, scale: 0.72 },
    ),
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: 0.15,
      shape: { stroke: 'M0 -56 L0 54', width: 3.8 },
      copies: repeatInArc({ count: 5, startAngle: -13, endAngle: 13, center: [0, 72] }),
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 74, width: 28, bend: 0.1 },
      copies: repeatInArc({ count: 7, startAngle: -136, endAngle: 130, center: [0, 4], radius: 8 }),
    },
    ...includeParts(callaLilyTrio.parts, { offset: [0, -68], scale: 0.68 }),
    ...includeParts(speckledLily.parts, { offset: [36, -6], rotation: 20, scale: 0.44 }),
    ...includeParts(madonnaLily.parts, { offset: [-26, 2], scale: 0.52 }),
    ...includeParts(
      stephanotis.parts,
      { offset: [16, 36], scale: 0.12 },
      { offset: [72, 18], scale: 0.1 },
      { offset: [-72, -24], scale: 0.1 },
    ),
    ...includeParts(satinBow.parts, { offset: [0, 88], scale: 0.48 }),
  ],
};
