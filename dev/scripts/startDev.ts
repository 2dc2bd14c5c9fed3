import getPort from 'get-port';
import { parseArgs } from 'node:util';

import { DEV_DIRECTORY } from '../../scripts/directories';
import { runExpo } from '../../scripts/runExpo';
import { DEFAULT_WEATHER_SERVER_PORT } from '../launchParameters';
import { startWeatherServer } from '../weatherServer/startWeatherServer';

import { buildMapTiles } from './buildMapTiles';

const DEFAULT_PREVIEW_PORT = 8081;

async function startDev(): Promise<number> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, port: { type: 'string' } } });
  const previewPort = values.port ?? String(await getPort({ port: DEFAULT_PREVIEW_PORT }));
  const weatherPort = await getPort({ port: DEFAULT_WEATHER_SERVER_PORT });

  buildMapTiles();
  await startWeatherServer({ port: weatherPort, host: values.lan ? '0.0.0.0' : '127.0.0.1' });
  console.log(`\nMistlight preview, with sample weather: http://localhost:${previewPort}\n`);

  return runExpo(
    DEV_DIRECTORY,
    ['start', '--go', values.lan ? '--lan' : '--localhost', '--port', previewPort],
    {
      EXPO_PUBLIC_WEATHER_SERVER_PORT: String(weatherPort),
    },
  );
}

startDev().then(process.exit);
