import { getEventTiming } from '@/domain/spot/eventTiming';
import { formatTimeRange } from '@/domain/spot/formatSpotTimes';
import { listDayEvents, listPolarLight, listSpotDays } from '@/domain/spot/spotDays';

import { createZone } from '../../support/createZone';

const LAKE_DISTRICT = { lat: 54.45, lon: -3.05, zone: createZone('Europe/London') };
const REYKJAVIK = { lat: 64.15, lon: -21.94, zone: createZone('Atlantic/Reykjavik') };
const LOFOTEN = { lat: 67.93, lon: 13.09, zone: createZone('Europe/Oslo') };
const SVALBARD = { lat: 78.22, lon: 15.65, zone: createZone('Arctic/Longyearbyen') };

const listDays = (spot, now: string) => listSpotDays(spot, spot.zone, Date.parse(now));
const listDaysOfMonth = (spot, now: string) =>
  listDays(spot, now).map(({ date }) => Number(date.slice(-2)));
const formatBands = (bands, { zone }) =>
  bands.map((band) => `${band.phase} ${formatTimeRange(band, { zone, uses24HourClock: true })}`);

describe('the listed days', () => {
  test('start today before sunrise', () => {
    expect(listDaysOfMonth(LAKE_DISTRICT, '2027-10-11T05:00+01:00')).toEqual([11, 12, 13]);
  });

  test('start tomorrow after sunset', () => {
    expect(listDaysOfMonth(LAKE_DISTRICT, '2027-10-11T21:04+01:00')).toEqual([12, 13, 14]);
  });

  test('include a fourth whose sunrise is inside the window', () => {
    expect(listDaysOfMonth(LAKE_DISTRICT, '2027-10-11T12:00+01:00')).toEqual([11, 12, 13, 14]);
  });

  test('include yesterday while its after-midnight sunset is ahead', () => {
    expect(listDaysOfMonth(REYKJAVIK, '2027-06-22T00:01Z')).toEqual([21, 22, 23, 24]);
  });

  test('start today in a polar night until its light has ended', () => {
    expect(listDaysOfMonth(LOFOTEN, '2027-12-21T09:00+01:00')).toEqual([21, 22, 23]);
    expect(listDaysOfMonth(LOFOTEN, '2027-12-21T18:00+01:00')).toEqual([22, 23, 24]);
  });

  test('start today in a polar day', () => {
    expect(listDaysOfMonth(SVALBARD, '2027-06-21T12:00+02:00')).toEqual([21, 22, 23]);
  });
});

test('at midday, the events range from passed to beyond the window', () => {
  const now = '2027-10-11T12:00+01:00';
  const timings = listDays(LAKE_DISTRICT, now)
    .flatMap(listDayEvents)
    .map((event) => getEventTiming(event, Date.parse(now)));
  expect(timings).toEqual([
    'passed',
    ...Array(2).fill('confident'),
    ...Array(4).fill('lowConfidence'),
    'beyondWindow',
  ]);
});

describe('light bands', () => {
  test('golden light across midnight is one band for the sunset and the next sunrise', () => {
    const [today, tomorrow] = listDays(REYKJAVIK, '2027-06-21T12:00Z');
    expect(today.eveningLight).toMatchObject([{ phase: 'golden' }]);
    expect(today.eveningLight).toEqual(tomorrow.morningLight);
  });

  test('a polar night lists its golden light once, between two blue hours', () => {
    const now = '2027-12-21T09:00+01:00';
    const light = listPolarLight(listDays(LOFOTEN, now)[0], Date.parse(now));
    expect(formatBands(light, LOFOTEN)).toEqual([
      expect.stringMatching(/^blue 09:/),
      'golden 10:06–14:05',
      expect.stringMatching(/^blue 14:/),
    ]);
  });

  test('a polar day lists the golden light of the coming night', () => {
    const now = '2027-06-21T12:00+02:00';
    const light = listPolarLight(listDays(LOFOTEN, now)[0], Date.parse(now));
    expect(formatBands(light, LOFOTEN)).toEqual([
      expect.stringMatching(/^golden 22:\d\d–03:\d\d$/),
    ]);
    expect(light[0].startMs).toBeGreaterThan(Date.parse(now));
  });

  test('a polar day lists the golden light of the current night while it lasts', () => {
    const now = '2027-06-21T02:00+02:00';
    const [band] = listPolarLight(listDays(LOFOTEN, now)[0], Date.parse(now));
    expect(band.startMs).toBeLessThan(Date.parse(now));
  });
});
