import { millisecondsInDay } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import {
  type LightBand,
  listLightBands,
  type PolarState,
  type TimeRange,
} from '../solar/lightPhase';
import { computeSolarTimes, type SolarTimes } from '../solar/solarTimes';
import type { SunEvent } from '../solar/sunEvents';
import { isInsideWindow } from '../time/forecastWindow';
import { addDays, getLocalDate, type LocalDate } from '../time/localDate';
import type { PlaceZone } from '../time/placeZone';

const MIN_DAY_COUNT = 3;

/** A day as the Spot sheet lists it. A band that runs past solar noon or midnight is whole. */
export interface SpotDay {
  date: LocalDate;
  polar: PolarState;
  sunrise: SunEvent | null;
  sunset: SunEvent | null;
  morningLight: LightBand[];
  eveningLight: LightBand[];
}

export function listDayEvents(day: Pick<SpotDay, 'sunrise' | 'sunset'>): SunEvent[] {
  return [day.sunrise, day.sunset].filter((event) => event !== null);
}

function hasEventAhead(times: SolarTimes, nowMs: number): boolean {
  return listDayEvents(times).some(({ timeMs }) => timeMs >= nowMs);
}

/** A polar day has no event, so it lasts until its last blue or golden light. */
function isOver(times: SolarTimes, nowMs: number): boolean {
  if (times.polar === 'none') return !hasEventAhead(times, nowMs);
  const lastLight = times.evening.blue ?? times.evening.golden;
  return lastLight !== null && lastLight.endMs < nowMs;
}

/** The whole bands that contain `ranges`, each of which stops at solar noon or midnight. */
function extendRanges(
  coordinates: Coordinates,
  ranges: readonly (TimeRange | null)[],
): LightBand[] {
  return ranges
    .filter((range) => range !== null)
    .flatMap(({ startMs, endMs }) => {
      const middleMs = (startMs + endMs) / 2;
      return listLightBands(
        coordinates,
        middleMs - millisecondsInDay,
        middleMs + millisecondsInDay,
      ).filter((band) => band.startMs <= middleMs && middleMs < band.endMs);
    });
}

function createSpotDay(coordinates: Coordinates, times: SolarTimes): SpotDay {
  const { morning, evening, ...day } = times;
  return {
    ...day,
    morningLight: extendRanges(coordinates, [morning.blue, morning.golden]),
    eveningLight: extendRanges(coordinates, [evening.golden, evening.blue]),
  };
}

/**
 * Three days from today, or from tomorrow once today's events have passed. A fourth is added when
 * it has an event inside the forecast window, and yesterday while its sunset is still ahead.
 */
export function listSpotDays(coordinates: Coordinates, zone: PlaceZone, nowMs: number): SpotDay[] {
  const today = getLocalDate(nowMs, zone);
  const computeTimes = (dayOffset: number) =>
    computeSolarTimes(coordinates, addDays(today, dayOffset), zone);

  const firstOffset = isOver(computeTimes(0), nowMs) ? 1 : 0;
  const days = Array.from({ length: MIN_DAY_COUNT }, (_, index) =>
    computeTimes(firstOffset + index),
  );
  const yesterday = computeTimes(-1);
  if (hasEventAhead(yesterday, nowMs)) days.unshift(yesterday);
  const followingDay = computeTimes(firstOffset + MIN_DAY_COUNT);
  if (listDayEvents(followingDay).some(({ timeMs }) => isInsideWindow(timeMs, nowMs))) {
    days.push(followingDay);
  }
  return days.map((times) => createSpotDay(coordinates, times));
}

export function listComingEvents(days: readonly SpotDay[], nowMs: number): SunEvent[] {
  return days.flatMap(listDayEvents).filter(({ timeMs }) => timeMs >= nowMs);
}

/** The light of a polar day or night. A band that spans noon or midnight appears once. */
export function listPolarLight(day: SpotDay, nowMs: number): LightBand[] {
  const { morningLight, eveningLight } = day;
  // In polar night the evening's first band is the morning's last.
  if (day.polar === 'night') return [...morningLight, ...eveningLight.slice(1)];
  // In polar day the morning's band began the evening before, and is listed there until it starts.
  const [morningBand] = morningLight;
  const isUnderway = morningBand && morningBand.startMs <= nowMs && nowMs < morningBand.endMs;
  return isUnderway ? morningLight : eveningLight;
}
