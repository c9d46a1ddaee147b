import { includeParts, repeatAround, type Subject } from '@/artwork/engine/techniques/subject';

export const atomModel: Subject = {
  id: 'atomModel',
  pixelSize: 400,
  maxTilt: 40,
  parts: [
    ...(['contrast', 'primary', 'secondary'] as const).flatMap((role, index) =>
      includeParts(
        [
          {
            name: 'orbit',
            kind: 'detail',
            role,
            shape: { stroke: 'M0 -92 C46 -92 46 92 0 92 C-46 92 -46 -92 0 -92', width: 7 },
          },
          {
            name: 'electron',
            kind: 'dot',
            role: 'foliage',
            shape: { radius: 11, center: [20, -74] },
          },
        ],
        { rotation: index * 120 },
      ),
    ),
    { name: 'nucleus', kind: 'dot', role: 'accent', shape: { radius: 20 } },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 4.5, center: [-7, -7] },
    },
  ],
};

export const smallMolecule: Subject = {
  id: 'smallMolecule',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'bond',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M0 0 L0 -66', width: 13 },
      copies: repeatAround({ count: 3 }),
    },
    {
      name: 'outer atom',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 25 },
      copies: repeatAround({ count: 3, radius: 72 }),
    },
    { name: 'central atom', kind: 'dot', role: 'primary', shape: { radius: 33 } },
  ],
};
