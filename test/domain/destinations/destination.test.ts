import { geoContains, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-10m.json';

import { DESTINATIONS, getFlagEmoji } from '@/domain/destinations/destination';
import { getWorldSize } from '@/domain/geo/viewport';
import { lookUpZoneName } from '@/domain/time/resolveZone';

import { DESTINATION_ZONES } from '../../support/destinationZones';

const CLEAR_AREA = { width: 390, height: 400 };
const ATLAS_NAMES = { FO: 'Faeroe Is.', TR: 'Turkey', US: 'United States of America' };
/** Too wide, or with territory too distant, to be shown whole at a useful zoom. */
const PARTLY_FRAMED_CODES = ['CA', 'CN', 'GL', 'ID', 'NO', 'US'];

const countries = feature(atlas, atlas.objects.countries).features;

function findCountry({ code, name }) {
  return countries.find(({ properties }) => properties.name === (ATLAS_NAMES[code] ?? name));
}

/** The country's area on screen, in dp², both in all and inside the clear area. */
function measureCountry(destination) {
  const { width, height } = CLEAR_AREA;
  const projection = geoMercator()
    .rotate([-destination.lon, 0])
    .center([0, destination.lat])
    .scale(getWorldSize(destination.zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2]);
  const country = findCountry(destination);
  const totalArea = geoPath(projection).area(country);
  const clippedPath = geoPath(
    projection.clipExtent([
      [0, 0],
      [width, height],
    ]),
  );
  const [[left, top], [right, bottom]] = clippedPath.bounds(country);
  return {
    visibleFraction: clippedPath.area(country) / totalArea,
    spanFraction: Math.max((right - left) / width, (bottom - top) / height),
  };
}

test('there are exactly 48 different destinations', () => {
  expect(DESTINATIONS).toHaveLength(48);
  expect(new Set(DESTINATIONS.map(({ code }) => code)).size).toBe(48);
});

test('every inhabited continent has a destination', () => {
  expect([...new Set(DESTINATIONS.map(({ region }) => region))]).toEqual([
    'Europe',
    'Asia',
    'Africa',
    'North America',
    'South America',
    'Oceania',
  ]);
});

test('a flag is the emoji of the country', () => {
  expect(getFlagEmoji(DESTINATIONS.find(({ name }) => name === 'Japan'))).toBe('🇯🇵');
});

describe.each(DESTINATIONS)('$name', (destination) => {
  test('has its ISO code', () => {
    const regionNames = new Intl.DisplayNames('en', { type: 'region' });
    expect([destination.name, ...destination.otherNames]).toContain(
      regionNames.of(destination.code),
    );
  });

  test('is centred on its own land', () => {
    expect(geoContains(findCountry(destination), [destination.lon, destination.lat])).toBe(true);
  });

  test('is centred in its own time zone', () => {
    expect(lookUpZoneName(destination)).toBe(DESTINATION_ZONES[destination.code]);
  });

  test('spans most of the clear area of a phone', () => {
    expect(measureCountry(destination).spanFraction).toBeGreaterThan(0.7);
  });
});

test.each(DESTINATIONS.filter(({ code }) => !PARTLY_FRAMED_CODES.includes(code)))(
  '$name fits the clear area of a phone',
  (destination) => {
    expect(measureCountry(destination).visibleFraction).toBeGreaterThan(0.85);
  },
);
