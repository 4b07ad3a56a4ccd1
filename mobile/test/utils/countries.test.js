import { countryName, searchCountries } from '../../src/utils/countries';

const firstFound = query => searchCountries(query)[0]?.code;

test.each([
  ['Macau', 'MO'],
  ['Laos', 'LA'],
  ['St Lucia', 'LC'],
  ['st. vincent & the grenadines', 'VC'],
  ['Trinidad & Tobago', 'TT'],
  ['Bosnia-Herzegovina', 'BA'],
  ['Korea, South', 'KR'],
  ['The Bahamas', 'BS'],
  ['Swaziland', 'SZ'],
  ['Scotland', 'GB'],
  ['uk', 'GB'],
  ['and', 'AD'],
])('"%s" finds %s first', (query, code) => expect(firstFound(query)).toBe(code));

test("every country is found by the name that the app shows, and by the phone's name for it", () => {
  const unicode = new global.Intl.DisplayNames('en', { type: 'region' });
  const codes = searchCountries('').map(({ code }) => code);
  expect(codes).toHaveLength(250);
  expect(codes.filter(code => firstFound(countryName(code)) !== code)).toEqual([]);
  expect(codes.filter(code => firstFound(unicode.of(code)) !== code)).toEqual([]);
});
