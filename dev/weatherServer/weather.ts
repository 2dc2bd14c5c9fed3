import { daysInYear, secondsInHour } from 'date-fns/constants';

import type { Coordinates } from '../../src/domain/geo/coordinates';
import { clamp, interpolateLinear, toRadians } from '../../src/domain/math';

import { sampleNoise } from './noise';

export const HOURLY_UNITS = {
  cloud_cover_low: '%',
  cloud_cover_mid: '%',
  cloud_cover_high: '%',
  relative_humidity_2m: '%',
  temperature_2m: '°C',
  dew_point_2m: '°C',
  visibility: 'm',
  wind_speed_10m: 'km/h',
  precipitation: 'mm',
} as const;

export type HourlyVariable = keyof typeof HOURLY_UNITS;
export type HourlyWeather = Record<HourlyVariable, number>;

interface Site extends Coordinates {
  elevationM: number;
}

/** Each is from 0 to 1. Every variable derives from these, so the variables agree. */
interface Conditions {
  moisture: number;
  cirrus: number;
  storm: number;
}

/** Any distinct positive values work. These give the screenshots both layers in view. */
const SEEDS = { moisture: 269, cirrus: 330, storm: 1 };
const FULL_TURN = 2 * Math.PI;
const FIELD_CONTRAST = 1.7;
const LAPSE_RATE_C_PER_M = 0.0065;
const JUNE_SOLSTICE_DAY = 171;

/** Rises smoothly from 0 at `lowerEdge` to 1 at `upperEdge`. */
function computeSmoothStep(value: number, lowerEdge: number, upperEdge: number): number {
  const fraction = clamp((value - lowerEdge) / (upperEdge - lowerEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A value from 0 to 1 that rotates between two noise patterns, so that its patches drift. */
function createField(site: Site, seed: number, periodHours: number) {
  const firstPattern = sampleNoise(site, seed);
  const secondPattern = sampleNoise(site, -seed);
  return (epochHour: number) => {
    const angle = (FULL_TURN * epochHour) / periodHours + toRadians(site.lon + 2 * site.lat);
    const noise = firstPattern * Math.cos(angle) + secondPattern * Math.sin(angle);
    return 0.5 + 0.5 * Math.tanh(FIELD_CONTRAST * noise);
  };
}

/** 1 at the June solstice and −1 at the December solstice. */
function getSeason(epochHour: number): number {
  return Math.cos((FULL_TURN * (epochHour / 24 - JUNE_SOLSTICE_DAY)) / daysInYear);
}

/** Rises to 1 through the night until sunrise, then falls to 0 over eight hours. */
function getNightCooling({ lat, lon }: Site, epochHour: number): number {
  const declination = toRadians(23.4) * getSeason(epochHour);
  const sunriseShift = clamp(Math.tan(toRadians(lat)) * Math.tan(declination), -0.9, 0.9);
  const sunriseSolarHour = 6 - (Math.asin(sunriseShift) * 24) / FULL_TURN;
  const hoursSinceSunrise = (((epochHour + lon / 15 - sunriseSolarHour) % 24) + 24) % 24;
  return (
    1 - computeSmoothStep(hoursSinceSunrise, 0, 8) + computeSmoothStep(hoursSinceSunrise, 8, 24)
  );
}

function getMeanTemperatureC({ lat, elevationM }: Site, epochHour: number): number {
  const latitudeSine = Math.sin(toRadians(lat));
  const seaLevelC = 27 - 30 * latitudeSine ** 2 + 11 * latitudeSine * getSeason(epochHour);
  return seaLevelC - LAPSE_RATE_C_PER_M * elevationM;
}

/** The Magnus formula. */
function computeRelativeHumidity(temperatureC: number, dewPointC: number): number {
  const getExponent = (celsius: number) => (17.625 * celsius) / (243.04 + celsius);
  return 100 * Math.exp(getExponent(dewPointC) - getExponent(temperatureC));
}

function deriveWeather(site: Site, epochHour: number, conditions: Conditions): HourlyWeather {
  const { moisture, cirrus, storm } = conditions;
  const cooling = getNightCooling(site, epochHour);
  // High cloud slows the cooling that forms fog.
  const dampness = moisture + (0.55 - 0.3 * cirrus) * cooling;
  const fog = 0.9 * computeSmoothStep(dampness, 0.58, 1.52) * (1 - storm);
  const saturation = Math.max(fog, 0.6 * storm);
  const spreadC = interpolateLinear(8, 5, cooling) * (1 - saturation) ** 1.4;
  const temperatureC = getMeanTemperatureC(site, epochHour) + 3 - 6 * cooling;
  const dewPointC = temperatureC - spreadC;
  return {
    cloud_cover_low: Math.round(100 * Math.max(Math.sqrt(fog), storm)),
    cloud_cover_mid: Math.round(100 * Math.max(0.2 * cirrus ** 2, storm)),
    cloud_cover_high: Math.round(100 * cirrus),
    relative_humidity_2m: Math.round(computeRelativeHumidity(temperatureC, dewPointC)),
    temperature_2m: roundToTenth(temperatureC),
    dew_point_2m: roundToTenth(dewPointC),
    visibility: 20 * Math.round(2000 * Math.exp(-5.5 * saturation ** 2)),
    wind_speed_10m: roundToTenth(2 + (13 - 5 * cooling) * (1 - fog) + 26 * storm),
    precipitation: roundToTenth(2.5 * computeSmoothStep(storm, 0.4, 1)),
  };
}

/** Returns the invented weather of `site` as a function of Unix time. */
export function createWeatherModel(site: Site, isClear: boolean) {
  const getMoisture = createField(site, SEEDS.moisture, 79);
  const getCirrus = createField(site, SEEDS.cirrus, 41);
  const getStorm = createField(site, SEEDS.storm, 173);
  return (timeSec: number): HourlyWeather => {
    const epochHour = timeSec / secondsInHour;
    const conditions = isClear
      ? { moisture: 0, cirrus: 0, storm: 0 }
      : {
          moisture: getMoisture(epochHour),
          cirrus: 0.95 * computeSmoothStep(getCirrus(epochHour), 0.4, 1),
          storm: computeSmoothStep(getStorm(epochHour), 0.95, 1),
        };
    return deriveWeather(site, epochHour, conditions);
  };
}
