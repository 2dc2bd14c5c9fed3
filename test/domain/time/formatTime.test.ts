import {
  formatAge,
  formatClockTime,
  formatDuration,
  formatShortDate,
  formatTimeRelativeToToday,
  formatWeekdayAndTime,
  formatZoneLabel,
} from '@/domain/time/formatTime';

import { createZone } from '../../support/createZone';

const LONDON = createZone('Europe/London');
const NOW_MS = Date.parse('2027-10-11T20:00Z');

test.each([
  ['Asia/Tokyo', '05:00', 'Asia/Tokyo · UTC+9'],
  ['Asia/Kolkata', '01:30', 'Asia/Kolkata · UTC+5:30'],
  ['Asia/Kathmandu', '01:45', 'Asia/Kathmandu · UTC+5:45'],
  ['America/St_Johns', '17:30', 'America/St Johns · UTC−2:30'],
  ['Atlantic/Reykjavik', '20:00', 'Atlantic/Reykjavik · UTC'],
])('20:00 UTC in %s reads %s', (name, expectedTime, expectedLabel) => {
  expect(formatClockTime(NOW_MS, createZone(name), true)).toBe(expectedTime);
  expect(formatZoneLabel(createZone(name), NOW_MS)).toBe(expectedLabel);
});

test('a fixed zone is labelled by its offset alone', () => {
  const zone = { kind: 'fixed', offsetSec: -3 * 3600, isApproximate: false } as const;
  expect(formatZoneLabel(zone, NOW_MS)).toBe('UTC−3');
});

test('an unconfirmed zone is marked in its label and in its times', () => {
  const zone = { ...LONDON, isApproximate: true };
  expect(formatZoneLabel(zone, NOW_MS)).toBe('Europe/London · approximate');
  expect(formatWeekdayAndTime(NOW_MS, zone, true)).toBe('Mon ≈21:00');
});

test('the hour repeats when the clocks go back', () => {
  const times = ['00:00', '01:00', '02:00'].map((time) =>
    formatClockTime(Date.parse(`2027-10-31T${time}Z`), LONDON, true),
  );
  expect(times).toEqual(['01:00', '01:00', '02:00']);
});

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['18:21', '6:21\u00A0PM'],
])('%s on a 12-hour clock is %s', (time, expected) => {
  expect(formatClockTime(Date.parse(`2027-01-11T${time}Z`), LONDON, false)).toBe(expected);
});

test('rounding up to midnight advances the weekday', () => {
  expect(formatWeekdayAndTime(Date.parse('2027-10-11T22:59:45Z'), LONDON, true)).toBe('Tue 00:00');
});

test('a time has its weekday only when it is not today in the zone', () => {
  const formatInstant = (instant) =>
    formatTimeRelativeToToday(Date.parse(instant), NOW_MS, LONDON, true);
  expect(formatInstant('2027-10-11T22:30Z')).toBe('23:30');
  expect(formatInstant('2027-10-11T23:30Z')).toBe('Tue 00:30');
});

test('a date is formatted without the zone of the device', () => {
  expect(formatShortDate('2027-11-01')).toBe('Mon 1 Nov');
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [629, '10 h 29 min'],
  [1440, '1 day'],
  [3070, '2 days 3 h'],
])('%d minutes read "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expected);
});

test.each([
  [-30_000, 'just now'],
  [59_000, 'just now'],
  [720_000, '12 min ago'],
])('an age of %d ms reads "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
