import * as fc from 'fast-check';

import { formatClockTime } from '@/domain/time/formatTime';
import { addDays, countDaysBetween, getLocalDate } from '@/domain/time/localDate';

import { createZone } from '../../support/createZone';

const PROPERTY_OPTIONS = { seed: 20271031, numRuns: 1000 };
const zoneNames = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const wholeMinutes = fc
  .integer({ min: 0, max: 10 * 365 * 24 * 60 })
  .map((minuteCount) => Date.parse('2025-01-01') + minuteCount * 60_000);

test('the date line separates two dates at the same instant', () => {
  const timeMs = Date.parse('2027-10-11T20:00Z');
  expect(getLocalDate(timeMs, createZone('Pacific/Apia'))).toBe('2027-10-12');
  expect(getLocalDate(timeMs, createZone('Pacific/Pago_Pago'))).toBe('2027-10-11');
});

test('adding days passes through a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the local date and time agree with Intl in every zone', () => {
  fc.assert(
    fc.property(zoneNames, wholeMinutes, (timeZone, timeMs) => {
      const zone = createZone(timeZone);
      const expected = new Date(timeMs).toLocaleString('sv-SE', { timeZone });
      const wallClock = `${getLocalDate(timeMs, zone)} ${formatClockTime(timeMs, zone, true)}:00`;
      expect(wallClock).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an hour later, the local date is the same or the next', () => {
  fc.assert(
    fc.property(zoneNames.map(createZone), wholeMinutes, (zone, timeMs) => {
      const laterDate = getLocalDate(timeMs + 3_600_000, zone);
      expect([0, 1]).toContain(countDaysBetween(getLocalDate(timeMs, zone), laterDate));
    }),
    PROPERTY_OPTIONS,
  );
});

test('counting days is the inverse of adding them', () => {
  fc.assert(
    fc.property(wholeMinutes, fc.integer({ min: -800, max: 800 }), (timeMs, dayCount) => {
      const date = getLocalDate(timeMs, createZone('UTC'));
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});
