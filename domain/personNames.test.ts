import { getFirstName, getInitials } from './personNames';

describe('getFirstName', () => {
  it.each([
    ['  Dana  Whitfield', 'Dana'],
    ['Mary-Jane O’Hara', 'Mary-Jane'],
    ['Dana, Sam and Theo', 'Dana'],
    ['', ''],
  ])('shortens "%s" to "%s"', (name, expected) => {
    expect(getFirstName(name)).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Dana', 'D'],
    ['ana maría ölander', 'AÖ'],
    ['Ava & Mia 🎉', 'AM'],
    ['𠮷田 花子', '𠮷花'],
    ['(202) 555-0143', ''],
  ])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
