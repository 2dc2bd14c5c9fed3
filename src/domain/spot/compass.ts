const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** The nearest of the 16 compass points and the whole degrees, such as "ENE 68°". */
export function formatBearing(azimuthDeg: number): string {
  const pointIndex = Math.round((azimuthDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return `${COMPASS_POINTS[pointIndex]} ${Math.round(azimuthDeg) % 360}°`;
}
