import { type Destination, DESTINATIONS } from './destination';

const LISTED_AREA_COUNT = 2;

export interface DestinationMatch {
  destination: Destination;
  /** The areas to list. The area or other name that the query matched comes first. */
  highlights: string[];
}

export interface RegionMatches {
  region: string;
  matches: DestinationMatch[];
}

/** Returns lower-case words without accents or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s.,;:'’‘"()/&\-–—]+/)
    .filter((word) => word !== '' && word !== 'the');
}

/** The text from each word onward, without spaces. "UK" then matches no "Yukon". */
function createSearchKeys(text: string): string[] {
  return splitWords(text).map((_, index, words) => words.slice(index).join(''));
}

const SEARCH_INDEX = DESTINATIONS.map((destination) => {
  const { name, region, areas, otherNames } = destination;
  const terms = [name, region, ...areas, ...otherNames].map((text) => ({
    text,
    keys: createSearchKeys(text),
  }));
  return { destination, terms };
});

function matchDestination(
  { destination, terms }: (typeof SEARCH_INDEX)[number],
  words: string[],
): DestinationMatch | null {
  const findTerm = (prefix: string) =>
    terms.find(({ keys }) => keys.some((key) => key.startsWith(prefix)))?.text;
  // The whole query is one term ("new zealand"), or each word is a term ("lofoten norway").
  const wholeTerm = findTerm(words.join(''));
  const matchedTerms = wholeTerm ? [wholeTerm] : words.flatMap((word) => findTerm(word) ?? []);
  if (!wholeTerm && matchedTerms.length < words.length) return null;

  const { name, region, areas } = destination;
  const matchedAreas = matchedTerms.filter((text) => text !== name && text !== region);
  const highlights = [...new Set([...matchedAreas, ...areas])].slice(0, LISTED_AREA_COUNT);
  return { destination, highlights };
}

/** Ignores case, accents, spaces and punctuation. An empty query matches every destination. */
export function searchDestinations(query: string): RegionMatches[] {
  const words = splitWords(query);
  const matches = SEARCH_INDEX.flatMap((entry) => matchDestination(entry, words) ?? []);
  const regions = new Set(matches.map(({ destination }) => destination.region));
  return [...regions].map((region) => ({
    region,
    matches: matches.filter(({ destination }) => destination.region === region),
  }));
}
