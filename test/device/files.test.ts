import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { cacheFile } from '@/device/cacheFile';
import { pickFile, shareFile } from '@/device/sharing';

// jest-expo supplies the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((file) => file.delete());
});

describe('the cache file', () => {
  it('is null before the first write', async () => {
    expect(await cacheFile.readText()).toBeNull();
  });

  it('holds the last of several concurrent writes', async () => {
    await Promise.all(['first', 'second', 'third'].map(cacheFile.writeText));
    expect(await cacheFile.readText()).toBe('third');
  });

  it('keeps its content when a write fails halfway', async () => {
    await cacheFile.writeText('previous');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeHalf(text) {
      write.call(this, text.slice(0, 2));
      throw new Error('No space left on device');
    });
    await expect(cacheFile.writeText('next')).rejects.toThrow('No space left');
    expect(await cacheFile.readText()).toBe('previous');
  });
});

it('shares text as a named file with its MIME type', async () => {
  await shareFile({ name: 'spots.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' });
  const [uri, options] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, await file.text(), options]).toEqual([
    'spots.gpx',
    '<gpx/>',
    { mimeType: 'application/gpx+xml' },
  ]);
});

it('returns the name, size and text of a picked file', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('<gpx/>');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'walk.gpx', uri: copy.uri }] });
  const { name, sizeBytes, readText } = await pickFile();
  expect([name, sizeBytes, await readText()]).toEqual(['walk.gpx', 6, '<gpx/>']);
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
