import { loadSettings } from '@/services/settings';

import storedSettings from '../fixtures/settings.v1.json';

const loadFromText = (text) => loadSettings({ getItem: async () => text });

it('opens format version 1', async () => {
  expect(await loadFromText(JSON.stringify(storedSettings))).toEqual({
    camera: { center: { lat: 54.45, lon: -3.05 }, zoom: 8.5 },
    layer: 'fog',
    spotSortOrder: 'sky',
  });
});

it('keeps the other fields when one is invalid', async () => {
  const text = JSON.stringify({ ...storedSettings, layer: 'rain' });
  expect(await loadFromText(text)).toMatchObject({ layer: 'both', spotSortOrder: 'sky' });
});

it('loads truncated text as the defaults', async () => {
  expect(await loadFromText('{"version":1,"cam')).toEqual(await loadFromText(null));
});
