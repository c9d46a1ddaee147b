import { formTextSchema } from './formText';

test('a line break that a browser submits as CRLF is one character', () => {
  expect(formTextSchema.parse('a\r\nb')).toBe('a\nb');
});
