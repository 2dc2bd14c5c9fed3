import { parseArgs } from 'node:util';

import { buildMapTiles } from './buildMapTiles';
import { runExpo } from './runExpo';

const { values } = parseArgs({ options: { 'output-dir': { type: 'string', default: 'dist' } } });

buildMapTiles();
runExpo(['export', '--platform', 'web', '--output-dir', values['output-dir']]).then(process.exit);
