/** A latitude or longitude as it was typed. */
export interface Angle {
  sign: '' | '+' | '-';
  /** Degrees, then minutes and seconds if present. Each has a decimal point, not a comma. */
  parts: string[];
  hemisphere: string;
}

export type AnglePair = [Angle, Angle];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEWO]?) ?([+-]?) ?${NUMBER}(?:(?:[°:] ?| )${NUMBER}(?:(?:[':] ?| )${NUMBER}"?|'?)|°?) ?([NSEWO]?)$`,
);
const SEPARATOR_PATTERN = /^(?: ?[,;/] ?| )/;
const HEMISPHERE_PATTERN = /[NSEWO]/;

/** Returns null unless all of `text` is one angle. `text` comes from `normalizeInput`. */
export function matchAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix = '', sign, degrees, minutes, seconds, suffix = ''] = match;
  const hemisphere = prefix + suffix;
  const parts = [degrees, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);

  const hasFractionBeforeLastPart = parts.slice(0, -1).some((part) => part.includes('.'));
  // With no unit or hemisphere, "54 3" is two angles rather than 54°3′.
  const isBareSequence = parts.length > 1 && hemisphere === '' && !/[°:]/.test(text);
  if (hemisphere.length > 1 || hasFractionBeforeLastPart || isBareSequence) return null;
  return { sign: sign as Angle['sign'], parts, hemisphere };
}

/** Lists each distinct way to read `text` as two angles. More than one means it is ambiguous. */
export function splitAngles(text: string): AnglePair[] {
  const pairs = new Map<string, AnglePair>();
  for (let index = 1; index < text.length; index++) {
    const separator = SEPARATOR_PATTERN.exec(text.slice(index))?.[0] ?? '';
    if (separator === '' && !HEMISPHERE_PATTERN.test(text.slice(index - 1, index + 1))) continue;
    const firstText = text.slice(0, index);
    const secondText = text.slice(index + separator.length);
    // Text that uses decimal points has no decimal commas: "54.4,3,100" is not 54.4 and 3.1.
    if (text.includes('.') && `${firstText}${secondText}`.includes(',')) continue;

    const first = matchAngle(firstText);
    const second = matchAngle(secondText);
    if (first && second) pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  return [...pairs.values()];
}
