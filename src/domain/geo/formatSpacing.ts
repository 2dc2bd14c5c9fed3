const KILOMETERS_PER_MILE = 1.609344;

/** A rough distance: "2 km", "40 km" or "1,700 km". */
export function formatSpacing(distanceKm: number, usesMiles: boolean): string {
  const distance = usesMiles ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
  const rounded = Number(Math.max(1, distance).toPrecision(distance < 10 ? 1 : 2));
  const digits = String(rounded).replace(/(\d)(\d{3})$/, '$1,$2');
  return `${digits} ${usesMiles ? 'mi' : 'km'}`;
}
