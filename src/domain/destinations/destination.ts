import destinationRecords from './destinations.json';

export interface Destination {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  region: string;
  /**
   * A centre on land and a zoom that fit the country into about 390×400 dp, the area that the
   * map's panels leave clear. The widest countries are framed on their best-known landscapes.
   */
  lat: number;
  lon: number;
  zoom: number;
  /** Well-known areas, the best known first. */
  areas: readonly string[];
  /** Searched, but not listed. */
  otherNames: readonly string[];
}

/** In display order: by region, then by name. */
export const DESTINATIONS: readonly Destination[] = destinationRecords;

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** A flag emoji is the country's code in regional indicator symbols. */
export function getFlagEmoji({ code }: Destination): string {
  return String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
