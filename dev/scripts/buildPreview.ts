import { parseArgs } from 'node:util';

import { DEV_DIRECTORY } from '../../scripts/directories';
import { runExpo } from '../../scripts/runExpo';

import { buildMapTiles } from './buildMapTiles';

const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' }, 'no-minify': { type: 'boolean' } },
});
const exportFlags = values['no-minify'] ? ['--no-minify'] : [];

buildMapTiles();
runExpo(DEV_DIRECTORY, [
  'export',
  '--platform',
  'web',
  ...exportFlags,
  '--output-dir',
  values['output-dir'],
]).then(process.exit);
