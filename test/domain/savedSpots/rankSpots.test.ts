import { millisecondsInHour } from 'date-fns/constants';

import type { WeatherValues } from '@/domain/forecast/forecastPoint';
import { getCoordinatesKey } from '@/domain/geo/coordinates';
import { rankSpots, type SpotSortOrder } from '@/domain/savedSpots/rankSpots';
import {
  computeSpotOutlook,
  findOtherBestEvent,
  resolveSpotZone,
} from '@/domain/savedSpots/spotOutlook';

import { createSpot } from '../../support/savedSpots';
import { createPointFromHours, DRY_WEATHER } from '../../support/weatherSamples';

/** In the Lake District, sunrise is then at about 06:30 UTC and sunset at about 17:20 UTC. */
const NOW_MS = Date.parse('2027-10-11T20:00:00Z');
const FIRST_SUNRISE = '2027-10-12T06';
const FIRST_SUNSET = '2027-10-12T17';
const SECOND_SUNRISE = '2027-10-13T06';

/** Scores 80. */
const FOG = { dewC: 15, rh: 100, visibilityM: 500 };
/** Scores 60. */
const MIST = { dewC: 15, rh: 100 };

/** Keyed by the start of a UTC hour. Each entry lasts for that hour and the next. */
type WeatherByHour = Record<string, Partial<WeatherValues>>;

function createPoint(weatherByHour: WeatherByHour) {
  const hours = Array.from({ length: 75 }, () => DRY_WEATHER);
  for (const [hour, weather] of Object.entries(weatherByHour)) {
    const index = (Date.parse(`${hour}:00Z`) - NOW_MS) / millisecondsInHour;
    hours.fill({ ...DRY_WEATHER, ...weather }, index, index + 2);
  }
  return createPointFromHours(new Date(NOW_MS).toISOString(), hours);
}

/** The spots are saved in the order given. Null is a spot with no forecast. */
function rankWeather(
  sortOrder: SpotSortOrder,
  weatherByName: Record<string, WeatherByHour | null>,
) {
  const spots = Object.keys(weatherByName).map((name, index) =>
    createSpot(name, { lat: 54.45 + index / 100 }),
  );
  const points = new Map(
    spots
      .filter(({ name }) => weatherByName[name])
      .map((spot) => [getCoordinatesKey(spot), createPoint(weatherByName[spot.name])]),
  );
  const ranking = rankSpots(spots, points, sortOrder, NOW_MS);
  return { ...ranking, names: ranking.outlooks.map(({ spot }) => spot.name) };
}

function computeOutlook(weatherByHour: WeatherByHour) {
  return computeSpotOutlook(createSpot('Ridge'), createPoint(weatherByHour), NOW_MS);
}

describe('rankSpots', () => {
  test('Best fog compares every coming sunrise', () => {
    const { names } = rankWeather('fog', {
      later: { [SECOND_SUNRISE]: FOG },
      sooner: { [FIRST_SUNRISE]: MIST },
    });
    expect(names).toEqual(['later', 'sooner']);
  });

  test('Best fog ignores sunsets', () => {
    const { names } = rankWeather('fog', {
      dawn: { [FIRST_SUNRISE]: MIST },
      dusk: { [FIRST_SUNSET]: FOG },
    });
    expect(names).toEqual(['dawn', 'dusk']);
  });

  test('Best sky compares sunrises and sunsets', () => {
    const { bestSpot } = rankWeather('sky', {
      dusk: { [FIRST_SUNSET]: { highCloud: 90 } },
      dawn: { [FIRST_SUNRISE]: { highCloud: 70 } },
    });
    expect(bestSpot).toMatchObject({
      outlook: { spot: { name: 'dusk' } },
      event: { kind: 'sunset' },
      rating: { metric: 'high', value: 90 },
    });
  });

  test('a spot with a caution ranks below a comparable one without', () => {
    const { names } = rankWeather('fog', {
      dry: { [FIRST_SUNRISE]: MIST },
      rainy: { [FIRST_SUNRISE]: { ...FOG, precipitationMm: 1 } },
    });
    expect(names).toEqual(['dry', 'rainy']);
  });

  test('of two equal values, the earlier event ranks first', () => {
    const { names } = rankWeather('fog', {
      sooner: { [FIRST_SUNRISE]: FOG },
      later: { [SECOND_SUNRISE]: FOG },
    });
    expect(names).toEqual(['sooner', 'later']);
  });

  test('a spot without a forecast ranks below one with 0%', () => {
    expect(rankWeather('fog', { clear: {}, unknown: null }).names).toEqual(['clear', 'unknown']);
  });

  test('Newest lists the last saved spot first, and still names the best', () => {
    const { names, bestSpot } = rankWeather('newest', { old: { [FIRST_SUNRISE]: FOG }, new: {} });
    expect(names).toEqual(['new', 'old']);
    expect(bestSpot.outlook.spot.name).toBe('old');
  });

  test('there is no best spot without a forecast', () => {
    expect(rankWeather('fog', { unknown: null }).bestSpot).toBeNull();
  });
});

describe('a spot’s outlook', () => {
  test('keeps the next sunrise’s values when a later one is better', () => {
    const outlook = computeOutlook({ [FIRST_SUNRISE]: MIST, [SECOND_SUNRISE]: FOG });
    expect(outlook.next.ratings.fog.value).toBe(60);
    expect(findOtherBestEvent(outlook, 'fog').rating.value).toBe(80);
  });

  test('names no other event when the next sunrise is the best', () => {
    expect(findOtherBestEvent(computeOutlook({ [FIRST_SUNRISE]: FOG }), 'fog')).toBeNull();
  });

  test('has no value, rather than zero, once the forecast’s hours have passed', () => {
    const laterMs = NOW_MS + 80 * millisecondsInHour;
    const outlook = computeSpotOutlook(createSpot('Ridge'), createPoint({}), laterMs);
    expect(outlook.next.ratings).toEqual({ fog: null, high: null });
  });

  test.each([
    ['2027-06-21', 'polarDay'],
    ['2027-12-21', 'polarNight'],
  ])('at 78° N on %s is %s', (date, kind) => {
    const spot = createSpot('Svalbard', { lat: 78.2, lon: 15.6 });
    expect(computeSpotOutlook(spot, null, Date.parse(date)).next).toEqual({ kind });
  });

  test('marks an estimated zone as approximate', () => {
    const spot = createSpot('Ridge', { isTimezoneEstimated: true });
    expect(resolveSpotZone(computeSpotOutlook(spot, null, NOW_MS)).isApproximate).toBe(true);
  });

  test('prefers the response’s zone to the stored one', () => {
    const spot = createSpot('Ridge', { timezone: 'Europe/Paris', isTimezoneEstimated: true });
    expect(resolveSpotZone(computeSpotOutlook(spot, createPoint({}), NOW_MS))).toEqual({
      kind: 'iana',
      name: 'Europe/London',
      isApproximate: false,
    });
  });
});
