import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseGpx } from '@/domain/gpx/parseGpx';

import { createGpx } from '../../support/savedSpots';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../fixtures/gpx', fileName), 'utf8');
}

function parseWaypoint(attributes: string, content = '') {
  return parseGpx(createGpx(`<wpt ${attributes}>${content}</wpt>`)).waypoints[0];
}

const GPX_1_1 = readFixture('version1.1.gpx');

test('GPX 1.1 gives its waypoints, without extensions, routes or tracks', () => {
  expect(parseGpx(GPX_1_1).waypoints).toEqual([
    { name: 'Loughrigg & Rydal', coordinates: { lat: 54.4374, lon: -3.0081 } },
    { name: 'Seiser Alm, Südtirol', coordinates: { lat: 46.5413, lon: 11.6186 } },
  ]);
});

test('GPX 1.0 gives its waypoints, with CDATA and missing names', () => {
  expect(parseGpx(readFixture('version1.0.gpx')).waypoints).toEqual([
    { name: 'Laguna <de> los Tres', coordinates: { lat: -49.2811, lon: -72.9839 } },
    { name: '', coordinates: { lat: -50.9423, lon: -72.9584 } },
  ]);
});

test.each([
  ['a BOM', `\uFEFF${GPX_1_1}`],
  ['CRLF line endings', GPX_1_1.replaceAll('\n', '\r\n')],
  ['blank lines before the declaration', `\n\n${GPX_1_1}`],
  ['HTML in a description', GPX_1_1.replace('<desc>', '<desc><br>')],
  ['a comment that names a track tag', GPX_1_1.replace('<metadata>', '<!-- <trkseg> -->$&')],
  ['a comment after the root', `${GPX_1_1}<!-- end -->`],
  ['a namespace prefix on every tag', GPX_1_1.replace(/<(\/?)(\w+[ >])/g, '<$1g:$2')],
])('a file with %s gives the same waypoints', (_, text) => {
  expect(parseGpx(text)).toEqual(parseGpx(GPX_1_1));
});

test.each([
  ['007', '007'],
  ['true', 'true'],
  ['Caf&#233; &#x1F304;', 'Café 🌄'],
  ['Caf&eacute;', 'Café'],
  ['&amp;lt;', '&lt;'],
  ['Fish & chips', 'Fish & chips'],
  ['Top <![CDATA[&amp;]]> tarn', 'Top &amp; tarn'],
])('the name %s reads as %s', (xml, expectedName) => {
  expect(parseWaypoint('lat="1" lon="2"', `<name>${xml}</name>`).name).toBe(expectedName);
});

test.each(['54.5', ' 54.5 ', '+54.50', '54,5', '5.45E1'])('the latitude "%s" is 54.5', (lat) => {
  expect(parseWaypoint(`lat="${lat}" lon="2"`).coordinates).toEqual({ lat: 54.5, lon: 2 });
});

test.each([
  'lat="91" lon="2"',
  'lat="1" lon="-180.1"',
  'lat="" lon=""',
  'lat="NaN" lon="2"',
  'lat="54.5S" lon="2"',
  'lat="0x10" lon="2"',
  'lon="2"',
])('a waypoint with %s has no coordinates', (attributes) => {
  expect(parseWaypoint(attributes).coordinates).toBeNull();
});

test('waypoints between and after tracks are read', () => {
  const track = '<trk><trkseg><trkpt lat="9" lon="9"/></trkseg></trk>';
  const text = createGpx(`${track}<wpt lat="1" lon="1"/>${track}<wpt lat="2" lon="2"/>`);
  expect(parseGpx(text).waypoints.map(({ coordinates }) => coordinates.lat)).toEqual([1, 2]);
});

test('an empty file is reported as empty', () => {
  expect(parseGpx('\uFEFF\n')).toEqual({ status: 'empty' });
});

test.each([
  ['CSV', 'name,lat,lon\nRidge,54.45,-3.05'],
  ['KML', '<kml><Placemark><name>Ridge</name></Placemark></kml>'],
  ['a web page that quotes GPX', '<html><body><gpx></gpx></body></html>'],
  ['UTF-16', Buffer.from(GPX_1_1, 'utf16le').toString('utf8')],
])('%s is not GPX', (_, text) => {
  expect(parseGpx(text)).toEqual({ status: 'notGpx' });
});

test.each([
  ['is cut off inside a tag', GPX_1_1.slice(0, GPX_1_1.indexOf('lat="46.5413"'))],
  ['is cut off after a waypoint', GPX_1_1.slice(0, GPX_1_1.indexOf('<wpt lon'))],
  ['is cut off inside a track', GPX_1_1.slice(0, GPX_1_1.indexOf('</trkseg>'))],
  ['lacks a closing tag', GPX_1_1.replace('</wpt>', '')],
  ['has an extra closing tag', GPX_1_1.replace('</wpt>', '</wpt></wpt>')],
  ['has two roots', GPX_1_1 + GPX_1_1],
])('a file that %s is damaged', (_, text) => {
  expect(parseGpx(text)).toEqual({ status: 'damaged' });
});

test.each([createGpx('<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>'), '<gpx/>'])(
  '%j has no waypoints',
  (text) => {
    expect(parseGpx(text)).toEqual({ status: 'noWaypoints' });
  },
);

describe('a file of 2,500 waypoints', () => {
  const text = createGpx('<wpt lat="54" lon="-3"><name>Tarn</name></wpt>'.repeat(2500));

  it('has its first 2,000 read and the rest counted', () => {
    const { waypoints, unreadCount } = parseGpx(text);
    expect([waypoints.length, unreadCount]).toEqual([2000, 500]);
  });

  it('is damaged when it is cut off among the unread ones', () => {
    expect(parseGpx(text.slice(0, -200))).toEqual({ status: 'damaged' });
  });
});
