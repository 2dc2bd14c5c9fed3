import { type Coordinates, formatCoordinates, wrapLongitude } from '../geo/coordinates';
import type { Waypoint } from '../gpx/waypoint';

import type { SpotDraft } from './savedSpot';
import { normalizeName, shortenName } from './spotName';

/** Positions that agree to this fraction of a degree, about 10 m, are the same spot. */
const POSITION_STEPS_PER_DEGREE = 10_000;
const REPLACEMENT_CHARACTER = '\uFFFD';

export type SkipReason = 'alreadySaved' | 'repeated' | 'invalidCoordinates' | 'limitReached';

/** Every waypoint is in `addedNames` or in one list of `skippedNames`. */
export interface ImportReport {
  addedNames: string[];
  /** The added names that were too long, as saved. */
  shortenedNames: string[];
  /** The added names that were generated from coordinates. */
  generatedNames: string[];
  /** The added names in which decoding as UTF-8 replaced a character. */
  misencodedNames: string[];
  skippedNames: Record<SkipReason, string[]>;
}

function getPositionKey({ lat, lon }: Coordinates): string {
  return [lat, wrapLongitude(lon)]
    .map((degrees) => Math.round(degrees * POSITION_STEPS_PER_DEGREE))
    .join();
}

/** Chooses which waypoints to add, in file order, and at most `freeSlotCount` of them. */
export function planImport(
  waypoints: readonly Waypoint[],
  savedSpots: readonly Coordinates[],
  freeSlotCount: number,
): { drafts: SpotDraft[]; report: ImportReport } {
  const savedKeys = new Set(savedSpots.map(getPositionKey));
  const addedKeys = new Set<string>();
  const drafts: SpotDraft[] = [];
  const report: ImportReport = {
    addedNames: [],
    shortenedNames: [],
    generatedNames: [],
    misencodedNames: [],
    skippedNames: { alreadySaved: [], repeated: [], invalidCoordinates: [], limitReached: [] },
  };

  function findSkipReason(positionKey: string): SkipReason | null {
    if (savedKeys.has(positionKey)) return 'alreadySaved';
    if (addedKeys.has(positionKey)) return 'repeated';
    return drafts.length >= freeSlotCount ? 'limitReached' : null;
  }

  waypoints.forEach(({ name: rawName, coordinates }, index) => {
    const waypointName = normalizeName(rawName);
    if (!coordinates) {
      report.skippedNames.invalidCoordinates.push(waypointName || `Waypoint ${index + 1}`);
      return;
    }
    const fullName = waypointName || formatCoordinates(coordinates);
    const positionKey = getPositionKey(coordinates);
    const skipReason = findSkipReason(positionKey);
    if (skipReason) {
      report.skippedNames[skipReason].push(fullName);
      return;
    }
    const name = shortenName(fullName);
    addedKeys.add(positionKey);
    drafts.push({ ...coordinates, name, timezone: null });
    report.addedNames.push(name);
    if (name !== fullName) report.shortenedNames.push(name);
    if (waypointName === '') report.generatedNames.push(name);
    if (name.includes(REPLACEMENT_CHARACTER)) report.misencodedNames.push(name);
  });
  return { drafts, report };
}
