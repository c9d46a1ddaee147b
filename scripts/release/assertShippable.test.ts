import { assertShippable } from './assertShippable';

describe('assertShippable', () => {
  it('accepts app code, generated artwork and libraries', () => {
    const sources = [
      'index.tsx',
      'artwork/generated/fontMetrics.json',
      'node_modules/library/dev/index.js',
    ];

    expect(() => assertShippable(sources, 'index.tsx')).not.toThrow();
  });

  it.each(['dev/seed/testAccounts.ts', 'tests/support/builders.ts', 'artwork/engine/lettering.ts'])(
    'rejects %s',
    (source) => {
      expect(() => assertShippable(['index.tsx', source], 'index.tsx')).toThrow(source);
    },
  );

  it('rejects paths that are not relative to the project root', () => {
    expect(() => assertShippable(['/project/index.tsx'], 'index.tsx')).toThrow('entryPoint');
  });
});
