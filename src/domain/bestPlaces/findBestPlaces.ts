import { type Layer, listLayerMetrics, type Metric } from '../forecast/forecastPoint';
import { getRankScore, MEDIUM_LEVEL_MIN, rateMetric, type Rating } from '../forecast/rating';

import type { Candidate } from './listCandidates';

const MAX_BEST_PLACE_COUNT = 3;
/** Markers are wider than they are tall. Either distance keeps two apart. */
const MIN_MARKER_DISTANCE_DP = { x: 96, y: 64 };

export interface RatedPlace extends Candidate {
  rating: Rating;
}

export function isWorthMarking({ value }: Rating): boolean {
  return value >= MEDIUM_LEVEL_MIN;
}

/** Best first. Places worth marking precede the others, whatever their cautions. */
function rankPlaces(
  candidates: readonly Candidate[],
  metric: Metric,
  timeMs: number,
): RatedPlace[] {
  return candidates
    .flatMap((candidate) => {
      const rating = rateMetric(candidate.point, metric, timeMs);
      return rating ? [{ ...candidate, rating }] : [];
    })
    .sort(
      (first, second) =>
        Number(isWorthMarking(second.rating)) - Number(isWorthMarking(first.rating)) ||
        getRankScore(second.rating) - getRankScore(first.rating),
    );
}

function listLocalMaxima(rankedPlaces: readonly RatedPlace[]): RatedPlace[] {
  const places = rankedPlaces.filter(({ rating }) => isWorthMarking(rating));
  return places.filter(
    (place) =>
      !places.some(
        (other) =>
          Math.abs(other.row - place.row) <= 1 &&
          Math.abs(other.column - place.column) <= 1 &&
          getRankScore(other.rating) > getRankScore(place.rating),
      ),
  );
}

function getTopRankScore([topPlace]: readonly RatedPlace[]): number {
  return topPlace ? getRankScore(topPlace.rating) : 0;
}

function areSpacedApart(first: Candidate, second: Candidate): boolean {
  return (
    Math.abs(first.screenPoint.x - second.screenPoint.x) >= MIN_MARKER_DISTANCE_DP.x ||
    Math.abs(first.screenPoint.y - second.screenPoint.y) >= MIN_MARKER_DISTANCE_DP.y
  );
}

/** The places to mark. In "both", the metrics take turns, so that neither crowds the other out. */
export function findBestPlaces(
  candidates: readonly Candidate[],
  layer: Layer,
  timeMs: number,
): RatedPlace[] {
  const maximaByMetric = listLayerMetrics(layer)
    .map((metric) => listLocalMaxima(rankPlaces(candidates, metric, timeMs)))
    .sort((first, second) => getTopRankScore(second) - getTopRankScore(first));
  const bestPlaces: RatedPlace[] = [];
  for (let round = 0; round < MAX_BEST_PLACE_COUNT; round++) {
    for (const maxima of maximaByMetric) {
      const next = maxima.find((place) => bestPlaces.every((best) => areSpacedApart(place, best)));
      if (next) bestPlaces.push(next);
    }
  }
  return bestPlaces.slice(0, MAX_BEST_PLACE_COUNT);
}

/** The best rating of each metric in `layer` that has a value, however low. */
export function findBestRatings(
  candidates: readonly Candidate[],
  layer: Layer,
  timeMs: number,
): Rating[] {
  return listLayerMetrics(layer).flatMap(
    (metric) => rankPlaces(candidates, metric, timeMs)[0]?.rating ?? [],
  );
}
