import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that an emoji counts as one. */
export const MAX_NAME_LENGTH = 40;

export type NameProblem = 'empty' | 'tooLong';

/** Spaces, line breaks, and the control characters and noncharacters that XML cannot hold. */
const SEPARATOR_PATTERN = /[ \u0000-\u001F\u007F-\u009F\u2028\u2029\uFFFE\uFFFF]+/g;
const INVISIBLE_NAME_PATTERN = /^[\s\u200B-\u200F\u2060]*$/;

/** Returns `text` trimmed, with single spaces. A name with no visible character becomes empty. */
export function normalizeName(text: string): string {
  const name = text.replace(SEPARATOR_PATTERN, ' ').trim();
  return INVISIBLE_NAME_PATTERN.test(name) ? '' : name;
}

export function getNameLength(name: string): number {
  return countGraphemes(name);
}

/** `name` is already normalized. */
export function findNameProblem(name: string): NameProblem | null {
  if (name === '') return 'empty';
  return getNameLength(name) > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns `name` if it fits, otherwise its start and an ellipsis. */
export function shortenName(name: string): string {
  const graphemes = Array.from(splitGraphemes(name));
  if (graphemes.length <= MAX_NAME_LENGTH) return name;
  const start = graphemes.slice(0, MAX_NAME_LENGTH - 1).join('');
  return `${start.trimEnd()}…`;
}
