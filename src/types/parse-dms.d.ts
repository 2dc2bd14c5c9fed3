declare module 'parse-dms' {
  /** Declares only the result for a pair of angles. Throws a string for an angle out of range. */
  export default function parseDms(text: string): { lat: number; lon: number };
}
