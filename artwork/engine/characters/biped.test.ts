import { createBiped, type BipedCharacter } from './biped';
import { paintDrawing } from './paint';

const FUR_COLOR = '#aa5500';
const PAW_COLOR = '#112233';
const CHARACTER: BipedCharacter = {
  species: {
    color: FUR_COLOR,
    pawColor: PAW_COLOR,
    proportions: { width: 1, height: 1, limbWidth: 1 },
    createHead: ({ color }) => ({ head: { shape: { center: [0, 0], radius: 80 }, fill: color } }),
  },
  expression: 'smile',
  pose: 'wave',
  outfit: { torso: {} },
};

function paintCharacter(overrides: Partial<BipedCharacter>): string {
  return paintDrawing(createBiped({ ...CHARACTER, ...overrides }), new Map());
}

test("a character's colour replaces the species' colour on every part", () => {
  expect(paintCharacter({})).toContain(FUR_COLOR);
  expect(paintCharacter({ color: '#00ff00' })).not.toContain(FUR_COLOR);
});

test('gloves and shoes cover the paws', () => {
  const outfit = { torso: {}, gloveColor: '#ffffff', shoeColor: '#ffffff' };
  expect(paintCharacter({})).toContain(PAW_COLOR);
  expect(paintCharacter({ outfit })).not.toContain(PAW_COLOR);
});

test('a hat on a species without a hat anchor is an error', () => {
  const hat = { cone: { shape: '-30,0! 0,-80! 30,0!', fill: '#ffffff' } };
  expect(() => paintCharacter({ hat })).toThrow('no anchor');
});
