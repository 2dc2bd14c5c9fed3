import { createPlaceZone, getUtcOffsetSec } from '@/domain/time/placeZone';
import { resolveZone } from '@/domain/time/resolveZone';

import { createZone } from '../../support/createZone';
import { createPointFromHours } from '../../support/weatherSamples';

const MADRID = { lat: 40.42, lon: -3.7 };
const POINT = { ...createPointFromHours('2027-10-11T20:00Z', []), timezone: 'Europe/Madrid' };

describe('getUtcOffsetSec', () => {
  test.each([
    ['Europe/London', '2027-10-31T01:00Z', 1, 0],
    ['Europe/London', '2027-03-28T01:00Z', 0, 1],
    ['America/St_Johns', '2027-03-14T05:30Z', -3.5, -2.5],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z', 10.5, 11],
    ['Pacific/Chatham', '2027-09-25T14:00Z', 12.75, 13.75],
    ['Asia/Jerusalem', '2027-03-26T00:00Z', 2, 3],
  ])('%s changes its offset exactly at %s', (name, instant, hoursBefore, hoursAfter) => {
    const zone = createZone(name);
    expect(getUtcOffsetSec(zone, Date.parse(instant) - 1)).toBe(hoursBefore * 3600);
    expect(getUtcOffsetSec(zone, Date.parse(instant))).toBe(hoursAfter * 3600);
  });
});

describe('createPlaceZone', () => {
  test.each([
    ['Etc/GMT+3', -3],
    ['Etc/GMT-12', 12],
    ['Etc/GMT', 0],
  ])('the ocean zone %s is a fixed offset of %d hours', (name, hours) => {
    const expected = { kind: 'fixed', offsetSec: hours * 3600, isApproximate: false };
    expect(createPlaceZone({ name, lon: 0, isApproximate: false })).toEqual(expected);
  });

  test('a zone that Intl rejects uses the offset of the response, marked approximate', () => {
    const source = { name: 'Asia/Atlantis', lon: 85, utcOffsetSec: 20_700, isApproximate: false };
    const expected = { kind: 'fixed', offsetSec: 20_700, isApproximate: true };
    expect(createPlaceZone(source)).toEqual(expected);
  });

  test('a rejected zone without an offset is estimated from the longitude', () => {
    const source = { name: 'Asia/Atlantis', lon: 85, utcOffsetSec: null, isApproximate: false };
    const expected = { kind: 'fixed', offsetSec: 6 * 3600, isApproximate: true };
    expect(createPlaceZone(source)).toEqual(expected);
  });
});

describe('resolveZone', () => {
  const lookedUpZone = { kind: 'iana', name: 'Europe/Madrid', isApproximate: true };

  test('a response confirms the zone', () => {
    expect(resolveZone(MADRID, POINT, false)).toEqual(createZone('Europe/Madrid'));
  });

  test('while a response is pending, the zone is estimated from the longitude', () => {
    expect(resolveZone(MADRID, null, true)).toEqual({
      kind: 'fixed',
      offsetSec: 0,
      isApproximate: true,
    });
  });

  test('when no response can come, the bundled lookup names the zone', () => {
    expect(resolveZone(MADRID, null, false)).toEqual(lookedUpZone);
  });

  test('a response without a zone falls back to the bundled lookup', () => {
    expect(resolveZone(MADRID, { ...POINT, timezone: null }, true)).toEqual(lookedUpZone);
  });

  test('a longitude beyond the antimeridian is estimated as its wrapped equivalent', () => {
    expect(resolveZone({ lat: 20, lon: 210 }, null, true)).toMatchObject({ offsetSec: -10 * 3600 });
  });
});
