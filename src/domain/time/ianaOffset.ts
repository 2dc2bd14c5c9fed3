import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** The offsets of one UTC day. `transitionMs` is the first instant of `endOffsetSec`. */
interface DayOffsets {
  startOffsetSec: number;
  endOffsetSec: number;
  transitionMs: number;
}

interface ZoneEntry {
  formatter: Intl.DateTimeFormat;
  offsetsByDay: Map<number, DayOffsets>;
}

// Intl is slow on Android, so each zone keeps one formatter and resolves each day once.
const entriesByZone = new Map<string, ZoneEntry | null>();

function createZoneEntry(ianaZone: string): ZoneEntry | null {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: ianaZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    return { formatter, offsetsByDay: new Map() };
  } catch {
    return null;
  }
}

function getZoneEntry(ianaZone: string): ZoneEntry | null {
  let entry = entriesByZone.get(ianaZone);
  if (entry === undefined) {
    entry = createZoneEntry(ianaZone);
    entriesByZone.set(ianaZone, entry);
  }
  return entry;
}

/** Reads the digits of `format`: `formatToParts` is unreliable on iOS. `timeMs` is a whole minute. */
function readOffsetSec(formatter: Intl.DateTimeFormat, timeMs: number): number {
  const fields = formatter.format(timeMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // Android formats midnight as hour 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs) / 1000;
}

function readDayOffsets(formatter: Intl.DateTimeFormat, dayIndex: number): DayOffsets {
  let beforeMs = dayIndex * millisecondsInDay;
  let transitionMs = beforeMs + millisecondsInDay;
  const startOffsetSec = readOffsetSec(formatter, beforeMs);
  const endOffsetSec = readOffsetSec(formatter, transitionMs);
  while (startOffsetSec !== endOffsetSec && transitionMs - beforeMs > millisecondsInMinute) {
    const middleMinute = Math.floor((beforeMs + transitionMs) / 2 / millisecondsInMinute);
    const middleMs = middleMinute * millisecondsInMinute;
    if (readOffsetSec(formatter, middleMs) === startOffsetSec) beforeMs = middleMs;
    else transitionMs = middleMs;
  }
  return { startOffsetSec, endOffsetSec, transitionMs };
}

/** Older systems reject some valid zones, such as Europe/Kyiv. */
export function isZoneSupported(ianaZone: string): boolean {
  return getZoneEntry(ianaZone) !== null;
}

export function getIanaOffsetSec(ianaZone: string, timeMs: number): number {
  const entry = getZoneEntry(ianaZone);
  if (!entry) throw new RangeError(`ianaZone "${ianaZone}" is not supported by Intl`);
  const dayIndex = Math.floor(timeMs / millisecondsInDay);
  let offsets = entry.offsetsByDay.get(dayIndex);
  if (!offsets) {
    offsets = readDayOffsets(entry.formatter, dayIndex);
    entry.offsetsByDay.set(dayIndex, offsets);
  }
  return timeMs < offsets.transitionMs ? offsets.startOffsetSec : offsets.endOffsetSec;
}
