import * as fc from 'fast-check';

import { parseCoordinateInput } from '@/domain/coordinateInput/parseCoordinateInput';

const SEED = 20261014;

function expectCoordinates(text, lat, lon) {
  expect(parseCoordinateInput(text)).toEqual({
    status: 'valid',
    coordinates: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
  });
}

test.each([
  '54.45, -3.05',
  '54.45,-3.05',
  ' 54.45\t-3.05\n',
  '54.45; -3.05',
  '54.45 / -3.05',
  '+54.45 -3.05',
  '54.45, −3.05',
  '54.45, –3.05',
  '(54.45, -3.05)',
  '\u200e54.45,\u00a0-3.05',
  '５４．４５，－３．０５',
  '54.45°, -3.05°',
  '54,45 -3,05',
  '54,45, -3,05',
  '54,45,-3,05',
  '54.450° N, 3.050° W',
  '54.45n 3.05w',
  '54.45N3.05W',
  'N54.45 W3.05',
  'N 54,45 W 3,05',
  '3.05 W, 54.45 N',
  'W3.05 N54.45',
  '54.45 North, 3.05 West',
  'Lat: 54.45 Long: -3.05',
  'latitude 54.45, longitude -3.05',
  `54°27'00"N 3°03'00"W`,
  `54°27'00.0"N, 3°03'00.0"W`,
  `54° 27' 0'' N 3° 3' 0'' W`,
  '54°27′N 3°03′W',
  '54º27’00”N 3º03’00”W',
  `54°27' -3°03'`,
  `54 deg 27' 0.00" N, 3 deg 3' 0.00" W`,
  '54 27 00 N 3 03 00 W',
  '54:27:00N 3:03:00W',
  'N 54° 27.000 W 003° 03.000',
  'geo:54.45,-3.05',
  'GEO:54.45,-3.05,335;u=35',
  'geo:54.45,-3.05?z=11',
  'geo:54.45,-3.05?q=Loughrigg',
  'geo:0,0?q=54.45,-3.05(Loughrigg Fell)',
  'geo:0,0?z=4&q=54.45%2C-3.05',
])('%j is read as 54.45, −3.05', (text) => {
  expectCoordinates(text, 54.45, -3.05);
});

test.each([
  ['51.5, -0.13', 51.5, -0.13],
  [`-0°30'00", -0°15'00"`, -0.5, -0.25],
  ['54 3', 54, 3],
  ['54, -3', 54, -3],
  ['54,45 3,05', 54.45, 3.05],
  ['0, 0', 0, 0],
  ['90, 180', 90, -180],
  [`43°35′42″S 170°08′30″E`, -43.595, 170.1416667],
])('%j is read as %d, %d', (text, lat, lon) => {
  expectCoordinates(text, lat, lon);
});

test.each([
  ['54.45', 'incomplete'],
  ['54.45, ', 'incomplete'],
  ['54,45', 'incomplete'],
  ['54° 27.5', 'incomplete'],
  ['54,45,3', 'ambiguousSplit'],
  ['48,1 N 11,6 O', 'ambiguousLetter'],
  ['54.45 N, 3.05', 'missingHemisphere'],
  ['54.45 N, 3.05 S', 'sameAxis'],
  ['54.45 N, -3.05 W', 'signWithHemisphere'],
  [`54°61'N 3°03'W`, 'minutesOutOfRange'],
  [`54°27'60"N 3°03'00"W`, 'minutesOutOfRange'],
  ['138.73, 35.36', 'latitudeOutOfRange'],
  [`90°01'N 3°W`, 'latitudeOutOfRange'],
  ['geo:95,10', 'latitudeOutOfRange'],
  ['45.1, -190.2', 'longitudeOutOfRange'],
  ['54.45 3.05 12.2', 'unreadable'],
  ['54.45,3,100', 'unreadable'],
  ['54.4.5, 3.05', 'unreadable'],
  [`54.5°27'N 3°W`, 'unreadable'],
  ['NY 347 051', 'unreadable'],
  ['1, '.repeat(1000), 'unreadable'],
  ['geo:0,0?q=Ambleside', 'geoUriWithoutCoordinates'],
  ['geo:', 'geoUriWithoutCoordinates'],
])('invalid input %# is rejected with its cause', (text, problem) => {
  expect(parseCoordinateInput(text)).toEqual({ status: 'invalid', problem });
});

test.each(['', 'Norway', 'Georgia', 'Route 66'])('%j is not coordinates', (text) => {
  expect(parseCoordinateInput(text)).toBeNull();
});

test('decimal degrees keep their value at any precision, with a point or a comma', () => {
  const createDegrees = (limit) =>
    fc
      .tuple(fc.double({ min: -limit, max: limit, noNaN: true }), fc.integer({ min: 0, max: 8 }))
      .map(([degrees, decimalCount]) => degrees.toFixed(decimalCount));
  fc.assert(
    fc.property(
      createDegrees(90),
      createDegrees(179),
      fc.constantFrom('.', ','),
      (lat, lon, mark) =>
        expectCoordinates(`${lat}, ${lon}`.replaceAll('.', mark), Number(lat), Number(lon)),
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test('degrees, minutes and seconds keep their value in every hemisphere', () => {
  const createAngle = (limit, positiveLetter, negativeLetter) =>
    fc
      .tuple(fc.nat(limit - 1), fc.nat(59), fc.nat(599), fc.boolean())
      .map(([degrees, minutes, tenths, isNegative]) => ({
        text: `${degrees}°${minutes}'${tenths / 10}"${isNegative ? negativeLetter : positiveLetter}`,
        value: (isNegative ? -1 : 1) * (degrees + minutes / 60 + tenths / 36_000),
      }));
  fc.assert(
    fc.property(createAngle(90, 'N', 'S'), createAngle(180, 'E', 'W'), (lat, lon) =>
      expectCoordinates(`${lat.text} ${lon.text}`, lat.value, lon.value),
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test('arbitrary input never throws or gives coordinates out of range', () => {
  const unit = fc.constantFrom(...`0011559 ,,..-;:°'"NSEW`);
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      const input = parseCoordinateInput(text);
      if (input?.status !== 'valid') return true;
      return Math.abs(input.coordinates.lat) <= 90 && Math.abs(input.coordinates.lon) <= 180;
    }),
    { seed: SEED, numRuns: 20_000 },
  );
});
