import { createShareText } from '@/domain/spot/shareText';
import { listSpotDays } from '@/domain/spot/spotDays';

import { createZone } from '../../support/createZone';
import { createPointFromHours, FOGGY_WEATHER } from '../../support/weatherSamples';

function createText({
  coordinates = { lat: 54.45, lon: -3.05 },
  zone = createZone('Europe/London'),
  now = '2027-10-11T20:04Z',
  name = null,
  weather = null,
}) {
  const nowMs = Date.parse(now);
  return createShareText({
    coordinates,
    name,
    point: weather && createPointFromHours('2027-10-11T20:00Z', Array(75).fill(weather)),
    days: listSpotDays(coordinates, zone, nowMs),
    timeFormat: { zone, uses24HourClock: true },
    nowMs,
  });
}

test('the text starts with the name, the position, the zone and the next events', () => {
  const lines = createText({ name: 'Loughrigg Fell', weather: FOGGY_WEATHER }).split('\n');
  expect(lines.slice(0, 7)).toEqual([
    'Loughrigg Fell',
    '54.450° N, 3.050° W',
    'Local times: Europe/London · UTC+1',
    '',
    'Tue 12 Oct',
    'Sunrise 07:34, ESE 101°, fog 87%, high cloud 0%',
    'Sunset 18:22, WSW 258°, fog 87%, high cloud 0%',
  ]);
});

test('values carry their cautions and their low confidence', () => {
  const text = createText({ weather: { ...FOGGY_WEATHER, precipitationMm: 2 } });
  expect(text).toContain('fog 87%, high cloud 0%, rain, low confidence');
});

test('forecast values are credited and dated', () => {
  expect(createText({ weather: FOGGY_WEATHER }).split('\n').slice(-2)).toEqual([
    'Forecast from Mon 21:00, shared from Mistlight.',
    'Weather data by Open-Meteo.com',
  ]);
});

test('without a forecast, the text has solar times only', () => {
  const text = createText({});
  expect(text).toMatch(/^Sunrise 07:\d\d, ESE 101°$/m);
  expect(text).not.toMatch(/%|Open-Meteo/);
});

test('an event that has passed is left out', () => {
  expect(createText({ now: '2027-10-11T12:00Z' })).toContain('Mon 11 Oct\nSunset');
});

test('a sunset after midnight is marked', () => {
  const text = createText({
    coordinates: { lat: 64.15, lon: -21.94 },
    zone: createZone('Atlantic/Reykjavik'),
    now: '2027-06-21T12:00Z',
  });
  expect(text).toContain('Mon 21 Jun\nSunset 00:04 (+1 day)');
});

test('a polar day says that the sun does not set', () => {
  const text = createText({ coordinates: { lat: 78, lon: 15 }, now: '2027-06-21T12:00Z' });
  expect(text).toContain('Mon 21 Jun\nSun does not set');
});
