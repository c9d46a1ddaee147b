import { buildDesign } from '@/tests/support/buildDesign';
import { listCharacters } from './characters';

describe('listCharacters', () => {
  it('lists the characters of one kind, with portraits from designs of any kind', () => {
    const designs = [
      buildDesign('cove', {
        theme: 'Coral Cove',
        characters: ['Marisol'],
        portraitUrl: 'marisol.webp',
      }),
      buildDesign('town', { characters: ['Flashby', 'Marisol'], portraitUrl: 'flashby.webp' }),
      buildDesign('thanks', { kind: 'card', characters: ['Marisol'] }),
    ];

    expect(listCharacters(designs, 'card')).toEqual([
      { id: 'Marisol', world: 'Coral Cove', portraitUrl: 'marisol.webp' },
    ]);
  });
});
