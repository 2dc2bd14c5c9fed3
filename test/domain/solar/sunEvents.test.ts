import { millisecondsInDay } from 'date-fns/constants';

import { listSunEvents } from '@/domain/solar/sunEvents';

import { SVALBARD, TOKYO } from '../../support/locations';
import { findReferenceEventMs } from '../../support/solarReference';

const START_MS = Date.parse('2027-10-11T12:00Z');
const END_MS = Date.parse('2027-10-14T12:00Z');

test('72 hours hold three sunrises and three sunsets, in turn', () => {
  const kinds = listSunEvents(TOKYO, START_MS, END_MS).map(({ kind }) => kind);
  expect(kinds).toEqual(['sunrise', 'sunset', 'sunrise', 'sunset', 'sunrise', 'sunset']);
});

test('the interval includes its start and excludes its end', () => {
  const [sunrise, sunset] = listSunEvents(TOKYO, START_MS, END_MS);
  expect(listSunEvents(TOKYO, sunrise.timeMs, sunset.timeMs)).toEqual([sunrise]);
});

test('a longitude beyond 180° gives the events of its wrapped equivalent', () => {
  const listTimes = (lon) =>
    listSunEvents({ lat: 10, lon }, START_MS, END_MS).map(({ timeMs }) => timeMs);
  expect(listTimes(190)).toEqual(listTimes(-170));
});

test('just after a sunrise, the next one is that of the following day', () => {
  const findSunriseMs = (startMs) =>
    listSunEvents(TOKYO, startMs, END_MS).find(({ kind }) => kind === 'sunrise').timeMs;
  const nowMs = findSunriseMs(START_MS) + 60_000;
  const expectedMs = findReferenceEventMs(TOKYO, 'sunrise', nowMs + 3_600_000);
  expect(Math.abs(findSunriseMs(nowMs) - expectedMs)).toBeLessThan(5000);
});

test.each(['2027-06-21', '2027-12-21'])('Svalbard has no event in the two days from %s', (date) => {
  const startMs = Date.parse(date);
  expect(listSunEvents(SVALBARD, startMs, startMs + 2 * millisecondsInDay)).toEqual([]);
});
