import { extractSignInCode } from './signInCode';

describe('extractSignInCode', () => {
  it.each([
    ['appends a typed digit', '12', '123', '123'],
    ['ignores a typed letter', '12', '12a', '12'],
    ['deletes the last digit of a complete code', '123456', '12345', '12345'],
    ['starts again when a digit follows a complete code', '123456', '1234567', '7'],
    ['finds a code among other pasted numbers', '', 'For 10 minutes: 012345', '012345'],
    ['reads a code that is pasted in two groups', '', '123 456', '123456'],
    ['replaces typed digits with a pasted code', '99', '99123456', '123456'],
    ['replaces typed digits with a code pasted in two groups', '99', '99123 456', '123456'],
    ['replaces a complete code with a pasted one', '999999', '999999123456', '123456'],
    ['accepts an autofilled code that starts with the typed digits', '12', '123456', '123456'],
  ])('%s', (_, previousCode, text, expected) => {
    expect(extractSignInCode(text, previousCode)).toBe(expected);
  });
});
