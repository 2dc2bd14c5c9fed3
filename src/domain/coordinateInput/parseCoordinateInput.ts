import parseDms from 'parse-dms';

import { type Coordinates, wrapLongitude } from '../geo/coordinates';

import { normalizeInput } from './normalizeInput';
import { type Angle, type AnglePair, matchAngle, splitAngles } from './splitAngles';

export type CoordinateProblem =
  | 'incomplete'
  | 'unreadable'
  | 'ambiguousSplit'
  | 'ambiguousLetter'
  | 'missingHemisphere'
  | 'sameAxis'
  | 'signWithHemisphere'
  | 'minutesOutOfRange'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'geoUriWithoutCoordinates';

export type CoordinateInput =
  { status: 'valid'; coordinates: Coordinates } | { status: 'invalid'; problem: CoordinateProblem };

/** Longer than any pair of coordinates. It bounds the cost of trying each split. */
const MAX_INPUT_LENGTH = 120;
const UNIT_SYMBOLS = ['°', "'", '"'];

const GEO_URI_PATTERN = /^geo:\s*([^;?]*)(?:[^?]*\?(?:.*&)?q=([^&(]*))?/i;
const GEO_PAIR_PATTERN = /^(-?\d+(?:\.\d+)?),[ +]?(-?\d+(?:\.\d+)?)(?:,-?[\d.]+)?[ +]?$/;

const createRejection = (problem: CoordinateProblem): CoordinateInput => ({
  status: 'invalid',
  problem,
});
const isLongitude = ({ hemisphere }: Angle) => hemisphere === 'E' || hemisphere === 'W';
const hasBothOrNoHemispheres = ([first, second]: AnglePair) =>
  (first.hemisphere === '') === (second.hemisphere === '');

function exceedsLimit({ parts }: Angle, limitDeg: number): boolean {
  const [degrees = 0, ...subunits] = parts.map(Number);
  return degrees > limitDeg || (degrees === limitDeg && subunits.some((value) => value > 0));
}

function findProblem(pair: AnglePair): CoordinateProblem | null {
  const [first, second] = pair;
  // O is east in German and west in French, Spanish and Italian.
  if (pair.some(({ hemisphere }) => hemisphere === 'O')) return 'ambiguousLetter';
  if (pair.some(({ sign, hemisphere }) => sign === '-' && hemisphere)) return 'signWithHemisphere';
  if (first.hemisphere && isLongitude(first) === isLongitude(second)) return 'sameAxis';
  if (pair.some(({ parts }) => parts.slice(1).some((part) => Number(part) >= 60))) {
    return 'minutesOutOfRange';
  }
  const [latitude, longitude] = isLongitude(first) ? [second, first] : pair;
  if (exceedsLimit(latitude, 90)) return 'latitudeOutOfRange';
  return exceedsLimit(longitude, 180) ? 'longitudeOutOfRange' : null;
}

function formatAngle({ sign, parts, hemisphere }: Angle): string {
  const magnitude = parts.map((part, index) => `${part}${UNIT_SYMBOLS[index]}`).join('');
  return `${sign === '-' ? '-' : ''}${magnitude}${hemisphere}`;
}

function parsePair(text: string): CoordinateInput {
  if (text.length > MAX_INPUT_LENGTH) return createRejection('unreadable');
  if (matchAngle(text)) return createRejection('incomplete');
  const splits = splitAngles(text);
  const [pair, otherPair] = splits.filter(hasBothOrNoHemispheres);
  if (!pair) return createRejection(splits.length > 0 ? 'missingHemisphere' : 'unreadable');
  if (otherPair) return createRejection('ambiguousSplit');
  const problem = findProblem(pair);
  if (problem) return createRejection(problem);

  // parse-dms skips text that it does not understand, so it only gets this validated form.
  const { lat, lon } = parseDms(pair.map(formatAngle).join(', '));
  return { status: 'valid', coordinates: { lat, lon: wrapLongitude(lon) } };
}

/** RFC 5870, with Android's `?q=`, which holds the pin when the path is "0,0". */
function parseGeoUri(path: string, query: string | undefined): CoordinateInput {
  const pathPair = GEO_PAIR_PATTERN.exec(path);
  const queryPair = GEO_PAIR_PATTERN.exec(query?.replace(/%2C/gi, ',').replace(/%20/g, ' ') ?? '');
  const isPlaceholder = query !== undefined && !/[1-9]/.test(path);
  const pair = queryPair ?? (isPlaceholder ? null : pathPair);
  return pair ? parsePair(`${pair[1]};${pair[2]}`) : createRejection('geoUriWithoutCoordinates');
}

/** Returns null when `input` is not meant as coordinates: it has no digit, or it has a word. */
export function parseCoordinateInput(input: string): CoordinateInput | null {
  const geoUri = GEO_URI_PATTERN.exec(input.trim());
  if (geoUri) return parseGeoUri(geoUri[1] ?? '', geoUri[2]);
  const text = normalizeInput(input);
  return /\d/.test(text) && !/[A-Z]{3}/.test(text) ? parsePair(text) : null;
}
