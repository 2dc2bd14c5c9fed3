import { parseArgs } from 'node:util';

import { buildMapTiles } from './buildMapTiles';
import { runExpo } from './runExpo';

const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' }, 'no-minify': { type: 'boolean' } },
});
const exportFlags = values['no-minify'] ? ['--no-minify'] : [];

buildMapTiles();
runExpo(['export', '--platform', 'web', ...exportFlags, '--output-dir', values['output-dir']]).then(
  process.exit,
);
