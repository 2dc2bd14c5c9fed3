const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Direction marks and zero-width characters, which come with text copied from web pages.
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[−–—‐‑‒]/g, '-'],
  [/[º˚]|\bDEG(?:REES?)?\b/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″“”]|''/g, '"'],
  [/[()[\]]/g, ''],
  [/NORTH/g, 'N'],
  [/SOUTH/g, 'S'],
  [/EAST/g, 'E'],
  [/WEST/g, 'W'],
  [/^\s*LAT(?:ITUDE)?\s*[:=]?(.+?)[\s,;]*(?:LONGITUDE|LONG|LON|LNG)\s*[:=]?(.+)$/, '$1;$2'],
  [/\s+(?=[°'"])/g, ''],
  [/\s+/g, ' '],
  [/^ |[ .,;]+$/g, ''],
];

/** Returns upper-case text with one form of each sign, unit and hemisphere, and single spaces. */
export function normalizeInput(text: string): string {
  return (
    REPLACEMENTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      text.toUpperCase(),
    )
      // Converts full-width digits. It comes last, because it would also decompose º and ″.
      .normalize('NFKC')
  );
}
