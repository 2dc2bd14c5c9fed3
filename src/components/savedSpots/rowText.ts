import type { Metric } from '@/domain/forecast/forecastPoint';
import { type Caution, listCautions } from '@/domain/forecast/rating';
import {
  findOtherBestEvent,
  resolveSpotZone,
  type SpotOutlook,
} from '@/domain/savedSpots/spotOutlook';
import type { SunEventKind } from '@/domain/solar/sunEvents';
import { POLAR_MESSAGES } from '@/domain/spot/formatSpotTimes';
import { isLowConfidence } from '@/domain/time/forecastWindow';
import { formatUtcOffset, formatWeekdayAndTime } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';

import { CAUTION_APPEARANCE } from '../forecast/appearance';
import { describeMetric } from '../forecast/MetricBadge';

export const BEST_LABELS: Record<Metric, string> = { fog: 'Best fog', high: 'Best sky' };

const POLAR_LABELS = { polarDay: POLAR_MESSAGES.day, polarNight: POLAR_MESSAGES.night };

export interface Caveats {
  cautions: Caution[];
  isLowConfidence: boolean;
}

/** The wording of one row, which its views and its screen reader label share. */
export interface RowText {
  /** "Tue 07:33" or the polar sentence. */
  next: string;
  zoneName: string;
  nextCaveats: Caveats;
  otherBest: {
    label: string;
    kind: SunEventKind;
    time: string;
    value: number;
    caveats: Caveats;
  } | null;
}

/** "London" for Europe/London, or the offset of a zone with no name. */
function formatShortZoneName(zone: PlaceZone): string {
  if (zone.kind === 'fixed') return formatUtcOffset(zone.offsetSec);
  return zone.name.slice(zone.name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function getNextCaveats({ next }: SpotOutlook, nowMs: number): Caveats {
  if (next.kind !== 'sunrise') return { cautions: [], isLowConfidence: false };
  const ratings = Object.values(next.ratings).filter((rating) => rating !== null);
  return {
    cautions: listCautions(ratings),
    isLowConfidence: ratings.length > 0 && isLowConfidence(next.timeMs, nowMs),
  };
}

export function createRowText(
  outlook: SpotOutlook,
  metric: Metric,
  nowMs: number,
  uses24HourClock: boolean,
): RowText {
  const { next } = outlook;
  const zone = resolveSpotZone(outlook);
  const formatTime = (timeMs: number) => formatWeekdayAndTime(timeMs, zone, uses24HourClock);
  const best = findOtherBestEvent(outlook, metric);
  return {
    next: next.kind === 'sunrise' ? formatTime(next.timeMs) : POLAR_LABELS[next.kind],
    zoneName: formatShortZoneName(zone),
    nextCaveats: getNextCaveats(outlook, nowMs),
    otherBest: best && {
      label: BEST_LABELS[metric],
      kind: best.event.kind,
      time: formatTime(best.event.timeMs),
      value: best.rating.value,
      caveats: {
        cautions: listCautions([best.rating]),
        isLowConfidence: isLowConfidence(best.event.timeMs, nowMs),
      },
    },
  };
}

export function describeCaveats(caveats: Caveats): string[] {
  const labels = caveats.cautions.map((caution) => CAUTION_APPEARANCE[caution].label);
  return caveats.isLowConfidence ? [...labels, 'Low confidence'] : labels;
}

/** The whole row in one label, for screen readers. */
export function describeRow({ spot, next }: SpotOutlook, text: RowText): string {
  const { otherBest } = text;
  const nextParts =
    next.kind === 'sunrise'
      ? [
          `Sunrise ${text.next}, ${text.zoneName} time`,
          describeMetric('fog', next.ratings.fog?.value ?? null),
          describeMetric('high', next.ratings.high?.value ?? null),
          ...describeCaveats(text.nextCaveats),
        ]
      : [text.next];
  const bestParts = otherBest
    ? [
        `${otherBest.label} ${otherBest.value}% at ${otherBest.kind} ${otherBest.time}`,
        ...describeCaveats(otherBest.caveats),
      ]
    : [];
  return [spot.name, ...nextParts, ...bestParts].join('. ');
}
