import { parseLaunchParameters } from '../../dev/launchParameters';

const parseQuery = (query) => parseLaunchParameters(new URL(`http://localhost/?${query}`));

test('the default weather is the sample weather', () => {
  expect(parseQuery('').weatherServerMode).toBe('ok');
});

test('numbers and flags are converted from text', () => {
  expect(parseQuery('lat=54.45&lon=-3.05&uses24HourClock=false')).toMatchObject({
    lat: 54.45,
    lon: -3.05,
    uses24HourClock: false,
  });
});

test.each(['lat=91', 'clockTime=tomorrow', 'weatherServerMode=foggy'])(
  'the error for %s names the parameter',
  (query) => {
    expect(() => parseQuery(query)).toThrow(query.split('=')[0]);
  },
);
