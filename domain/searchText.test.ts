import { filterBySearchText, normalizeSearchText } from './searchText';

const NAMES = ['Zoë O’Hara', 'Jo Lee', 'Søren Weiß', 'Łucja Yıldız', '王小明'];
const items = NAMES.map((name) => ({ name, searchText: normalizeSearchText(name) }));

describe('filterBySearchText', () => {
  it.each([
    ['zoe ohara', ['Zoë O’Hara']],
    ["O'HA", ['Zoë O’Hara']],
    ['Lee, Jo', ['Jo Lee']],
    ['soren weiss', ['Søren Weiß']],
    ['lucja yildiz', ['Łucja Yıldız']],
    ['小明', ['王小明']],
    ['jo hara', []],
    ['.*', []],
    [' ', NAMES],
  ])('matches %j to %j', (query, expected) => {
    expect(filterBySearchText(items, query).map(({ name }) => name)).toEqual(expected);
  });
});
