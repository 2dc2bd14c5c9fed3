import type { PickedFile, SharedFile, Unsubscribe } from '@/types/AppDependencies';
import { get, set } from 'idb-keyval';

import type { HostDependencies } from './hostDependencies';

/** The cache is in IndexedDB, because a full one is close to the quota of localStorage. */
const CACHE_KEY = 'forecastCache';

async function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** The Escape key stands in for Android's back button, which calls only the newest listener. */
function createBackButtonInterceptor(): (listener: () => void) => Unsubscribe {
  const listeners = new Set<() => void>();
  const handleKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && [...listeners].at(-1)?.();
  // The capture phase, because a focused TextInput stops the event's propagation.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}

export function createBrowserDependencies(): HostDependencies {
  return {
    cacheFile: {
      readText: async () => (await get<string>(CACHE_KEY)) ?? null,
      writeText: (text) => set(CACHE_KEY, text),
    },
    haptics: { playTick: () => {}, playImpact: () => {} },
    interceptBackButton: createBackButtonInterceptor(),
    shareText: (text) => downloadFile({ name: 'shared.txt', mimeType: 'text/plain', text }),
    shareFile: downloadFile,
    pickFile,
  };
}
