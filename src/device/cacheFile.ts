import { File, Paths } from 'expo-file-system';

import type { TextFileStore } from '@/types/AppDependencies';

const FILE_NAME = 'forecast-cache.json';

/** In the cache directory, which is not backed up. */
export const cacheFile: TextFileStore = {
  async readText() {
    const file = new File(Paths.cache, FILE_NAME);
    return file.exists ? file.text() : null;
  },

  // `write` is not atomic, hence the temporary file. Both steps are synchronous, so two writes
  // cannot interleave, and a write finishes before the system suspends the app.
  async writeText(text) {
    const temporaryFile = new File(Paths.cache, `${FILE_NAME}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.cache, FILE_NAME), { overwrite: true });
  },
};
