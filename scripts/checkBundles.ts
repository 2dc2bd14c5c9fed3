// Exports the production entry for both platforms, and checks the content and size of each bundle.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './directories';
import { runExpo } from './runExpo';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_000_000;
/** A source map lists paths from the project root, with a leading slash. */
const PRODUCTION_ENTRY = '/index.ts';
const NON_PRODUCTION_PATTERN = /^\/(dev|test|bench|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

type AssetMap = Record<string, { name: string; type: string }>;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert(sources.includes(PRODUCTION_ENTRY), `${platform} source map lacks ${PRODUCTION_ENTRY}`);
  const strayPaths = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  assert.deepEqual(strayPaths, [], `${platform} bundle contains ${strayPaths.join(', ')}`);

  const { size } = statSync(bundlePath);
  console.log(`${platform}: Hermes bundle of ${(size / 1e6).toFixed(2)} MB`);
  assert(size <= MAX_BUNDLE_BYTES, `${platform} bundle is ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
}

void withTemporaryDirectory(async (outputDirectory) => {
  const exitCode = await runExpo(PROJECT_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
  assert.equal(exitCode, 0, `expo export exited with code ${exitCode}`);

  const assets = Object.values(readJson<AssetMap>(path.join(outputDirectory, 'assetmap.json')));
  const fontNames = assets.filter(({ type }) => type === 'ttf').map(({ name }) => name);
  console.log(`Fonts: ${fontNames.join(', ')}`);

  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
});
