import { DESTINATIONS } from '@/domain/destinations/destination';
import { searchDestinations } from '@/domain/destinations/searchDestinations';

const listMatches = (query) => searchDestinations(query).flatMap(({ matches }) => matches);
const listNames = (query) => listMatches(query).map(({ destination }) => destination.name);

test.each(['', '   '])('the blank query %j matches every destination', (query) => {
  expect(listNames(query)).toHaveLength(48);
});

test.each([
  ['JAPAN', 'Japan'],
  ['  jap ', 'Japan'],
  ['turkiye', 'Türkiye'],
  ['TÜRKİYE', 'Türkiye'],
  ['Turkey', 'Türkiye'],
  ['newzealand', 'New Zealand'],
  ['Viet Nam', 'Vietnam'],
  ['UK', 'United Kingdom'],
  ['U.K.', 'United Kingdom'],
  ['Scotland', 'United Kingdom'],
  ['skye', 'United Kingdom'],
  ['the Dolomites', 'Italy'],
  ["val d'orcia", 'Italy'],
  ['tromso', 'Norway'],
  ['Lofoten, Norway', 'Norway'],
  ['patagonia chile', 'Chile'],
])('%j matches only %s', (query, name) => {
  expect(listNames(query)).toEqual([name]);
});

test('every name and area finds its destination', () => {
  for (const { name, areas, otherNames } of DESTINATIONS) {
    for (const term of [name, ...areas, ...otherNames]) expect(listNames(term)).toContain(name);
  }
});

test('a region matches its destinations', () => {
  expect(listNames('oceania')).toEqual(['Australia', 'New Zealand']);
});

test('an area in two countries matches both', () => {
  expect(listNames('Patagonia')).toEqual(['Argentina', 'Chile']);
});

test('the area that matched is listed first', () => {
  expect(listMatches('scotland')[0].highlights).toEqual(['Scotland', 'Lake District']);
});

test('an unknown name matches nothing', () => {
  expect(searchDestinations('Atlantis')).toEqual([]);
});
