import { parseArgs } from 'node:util';

import { buildMapTiles } from './buildMapTiles';
import { runExpo } from './runExpo';

const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' }, 'no-minify': { type: 'boolean' } },
});
const exportFlags = values['no-minify'] ? ['--no-minify'] : [];

buildMapTiles();
runExpo(['export', '--platform', 'web', '--output-dir', values['output-dir'], ...exportFlags]).then(
  process.exit,
);
