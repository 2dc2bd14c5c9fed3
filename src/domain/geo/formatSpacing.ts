import { METERS_PER_MILE } from './units';

const ROUNDING_STEPS = [1, 5, 10, 50];

/** A rough distance: "2 km", "40 km" or "1,700 km". */
export function formatSpacing(distanceKm: number, usesMiles: boolean): string {
  const distance = usesMiles ? (distanceKm * 1000) / METERS_PER_MILE : distanceKm;
  const step = ROUNDING_STEPS.find((candidate) => distance < 20 * candidate) ?? 100;
  const rounded = Math.max(1, Math.round(distance / step) * step);
  const digits = String(rounded).replace(/(\d)(\d{3})$/, '$1,$2');
  return `${digits} ${usesMiles ? 'mi' : 'km'}`;
}
