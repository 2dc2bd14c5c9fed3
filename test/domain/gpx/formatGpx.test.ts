import * as fc from 'fast-check';

import { formatGpx } from '@/domain/gpx/formatGpx';
import { parseGpx } from '@/domain/gpx/parseGpx';
import { normalizeName } from '@/domain/savedSpots/spotName';

import { createSpot } from '../../support/savedSpots';

function exportAndImportName(name: string): string {
  return parseGpx(formatGpx([createSpot(name)])).waypoints[0].name;
}

test('the export is a GPX 1.1 document', () => {
  expect(formatGpx([createSpot('Rock & <roll>')])).toBe(
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Mistlight" xmlns="http://www.topografix.com/GPX/1/1">',
      '  <wpt lat="54.450000" lon="-3.050000">',
      '    <time>2026-09-01T06:00:00.000Z</time>',
      '    <name>Rock &amp; &lt;roll&gt;</name>',
      '  </wpt>',
      '</gpx>',
      '',
    ].join('\n'),
  );
});

test('a coordinate near zero is written without an exponent', () => {
  expect(formatGpx([createSpot('Greenwich', { lon: 1e-7 })])).toContain('lon="0.000000"');
});

test.each(['A & B', '</name>', '&amp;', '&#65;', ']]>', `"It's"`, 'Þórsmörk', '👨‍👩‍👧 🌄', '1.50'])(
  'the name %s survives a round trip',
  (name) => {
    expect(exportAndImportName(name)).toBe(name);
  },
);

test('any valid name survives a round trip', () => {
  const names = fc
    .oneof(fc.string(), fc.string({ unit: 'binary' }))
    .map(normalizeName)
    .filter((name) => name !== '');
  fc.assert(
    fc.property(names, (name) => exportAndImportName(name) === name),
    { seed: 1, numRuns: 500 },
  );
});
