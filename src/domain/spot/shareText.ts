import type { Caution } from '../forecast/rating';
import { formatCoordinates } from '../geo/coordinates';
import type { SunEvent } from '../solar/sunEvents';
import { formatShortDate, formatWeekdayAndTime, formatZoneLabel } from '../time/formatTime';

import { formatBearing } from './compass';
import { getEventTiming } from './eventTiming';
import { formatLocalTime, getDayOffsetMark, POLAR_MESSAGES } from './formatSpotTimes';
import { listComingEvents, type SpotDay } from './spotDays';
import { assessEvent, type SpotReport } from './spotReport';

const EVENT_NAMES = { sunrise: 'Sunrise', sunset: 'Sunset' } as const;
const CAUTION_WORDS: Record<Caution, string> = {
  rain: 'rain',
  wind: 'windy',
  obscured: 'lower cloud in the way',
};

function listForecastPhrases(event: SunEvent, report: SpotReport): string[] {
  const conditions = assessEvent(report, event);
  if (!conditions) return [];
  const { fog, high } = conditions.ratings;
  return [
    fog && `fog ${fog.value}%`,
    high && `high cloud ${high.value}%`,
    ...conditions.cautions.map((caution) => CAUTION_WORDS[caution]),
    getEventTiming(event, report.nowMs) === 'lowConfidence' ? 'low confidence' : null,
  ].filter((phrase) => phrase !== null);
}

function formatEventLine(event: SunEvent, day: SpotDay, report: SpotReport): string {
  const time = formatLocalTime(event.timeMs, report.timeFormat);
  const dayOffsetMark = getDayOffsetMark(event.timeMs, day.date, report.timeFormat.zone);
  return [
    `${EVENT_NAMES[event.kind]} ${time}${dayOffsetMark ? ` (${dayOffsetMark} day)` : ''}`,
    formatBearing(event.azimuthDeg),
    ...listForecastPhrases(event, report),
  ].join(', ');
}

function listDayLines(day: SpotDay, report: SpotReport): string[] {
  const lines =
    day.polar === 'none'
      ? listComingEvents([day], report.nowMs).map((event) => formatEventLine(event, day, report))
      : [POLAR_MESSAGES[day.polar]];
  return [formatShortDate(day.date), ...lines];
}

function listCreditLines({ point, timeFormat }: SpotReport): string[] {
  if (!point) return ['Shared from Mistlight.'];
  const { zone, uses24HourClock } = timeFormat;
  const fetchTime = formatWeekdayAndTime(point.fetchedAtMs, zone, uses24HourClock);
  return [`Forecast from ${fetchTime}, shared from Mistlight.`, 'Weather data by Open-Meteo.com'];
}

/** The spot as plain text for a message, with every time local to the spot. */
export function createShareText(report: SpotReport): string {
  const { name, coordinates, days, timeFormat, nowMs } = report;
  const position = formatCoordinates(coordinates);
  const headingLines = [
    ...(name === null || name === position ? [] : [name]),
    position,
    `Local times: ${formatZoneLabel(timeFormat.zone, nowMs)}`,
  ];
  return [headingLines, ...days.map((day) => listDayLines(day, report)), listCreditLines(report)]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
