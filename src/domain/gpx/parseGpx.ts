import { ALL_ENTITIES, EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { Waypoint } from './waypoint';

/** 10 MB by either definition of a megabyte. */
export const MAX_GPX_SIZE_BYTES = 10 * 1024 * 1024;

/** Ten times the size of the list. Parsing the 75,000 that fit in a file takes Hermes 15 s. */
export const MAX_READ_WAYPOINT_COUNT = 2000;

export type GpxProblem = 'empty' | 'notGpx' | 'damaged' | 'noWaypoints';

export type GpxResult =
  { status: 'parsed'; waypoints: Waypoint[]; unreadCount: number } | { status: GpxProblem };

const ROOT_TAG_PATTERN = /<(\w+:)?gpx[\s>/]/;
const WAYPOINT_TAG_PATTERN = /<(?:\w+:)?wpt[\s>/]/g;
/** Accepts a decimal comma, which programs that format numbers by locale write. */
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

const elementSchema = z.object({ '#text': z.string().default('') });

function createDegreesSchema(limitDeg: number) {
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN)
    .transform((text) => Number(text.replace(',', '.')))
    .refine((degrees) => Math.abs(degrees) <= limitDeg);
}

const coordinatesSchema = z
  .object({ '@_lat': createDegreesSchema(90), '@_lon': createDegreesSchema(180) })
  .transform((attributes) => ({ lat: attributes['@_lat'], lon: attributes['@_lon'] }));
const nameSchema = z.object({ name: z.array(elementSchema) });

/** The parts of the parser's output that are read. */
interface XmlDocument {
  gpx?: { wpt?: unknown[]; [metaDataKey: symbol]: { endIndex?: number } | undefined };
  wpt?: unknown[];
}

/** Track points are nearly all of a large file, and the parser takes seconds to skip them on Hermes. */
function removeTrackPoints(text: string): string {
  return text
    .split('<trkseg>')
    .map((part, index) => (index === 0 ? part : part.slice(Math.max(0, part.indexOf('</trkseg>')))))
    .join('<trkseg>');
}

/** Keeps the document's last tag, so that a file that is cut off still reads as damaged. */
function removeExcessWaypoints(text: string): { xml: string; unreadCount: number } {
  const excessTags = [...text.matchAll(WAYPOINT_TAG_PATTERN)].slice(MAX_READ_WAYPOINT_COUNT);
  const [firstExcessTag] = excessTags;
  if (!firstExcessTag) return { xml: text, unreadCount: 0 };
  const xml = text.slice(0, firstExcessTag.index) + text.slice(text.lastIndexOf('</'));
  return { xml, unreadCount: excessTags.length };
}

function parseXml(text: string): XmlDocument {
  return new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    alwaysCreateTextNode: true,
    captureMetaData: true,
    // Otherwise the parser builds a path string for every element and attribute.
    jPath: false,
    // A name such as "007" stays text, and keeps the spaces around a CDATA section.
    parseTagValue: false,
    trimValues: false,
    entityDecoder: new EntityDecoder({ namedEntities: ALL_ENTITIES }),
    isArray: (tagName) => tagName === 'wpt' || tagName === 'name',
    // A stop node's content is not parsed, so stray HTML in a description does no harm.
    stopNodes: ['gpx.trk', 'gpx.rte', 'gpx.wpt.desc', 'gpx.wpt.cmt', 'gpx.wpt.extensions'],
  }).parse(text);
}

function toWaypoint(element: unknown): Waypoint {
  return {
    name: nameSchema.safeParse(element).data?.name[0]?.['#text'] ?? '',
    coordinates: coordinatesSchema.safeParse(element).data ?? null,
  };
}

/** Reads the waypoints of a GPX 1.0 or 1.1 document, and ignores its tracks and routes. */
export function parseGpx(text: string): GpxResult {
  if (text.trim() === '') return { status: 'empty' };
  if (!ROOT_TAG_PATTERN.test(text)) return { status: 'notGpx' };
  const { xml, unreadCount } = removeExcessWaypoints(removeTrackPoints(text));
  let document: XmlDocument;
  try {
    document = parseXml(xml);
  } catch {
    return { status: 'damaged' };
  }
  const { gpx, wpt: waypointsOutsideRoot } = document;
  if (!gpx) return { status: 'notGpx' };
  // The parser accepts unbalanced tags, which would silently drop the waypoints after them.
  const isRootClosed = gpx[XMLParser.getMetaDataSymbol() as symbol]?.endIndex !== undefined;
  if (!isRootClosed || waypointsOutsideRoot) return { status: 'damaged' };
  if (!gpx.wpt) return { status: 'noWaypoints' };
  return { status: 'parsed', waypoints: gpx.wpt.map(toWaypoint), unreadCount };
}
